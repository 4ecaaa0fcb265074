/** A phone's camera module has its own decoder. */
export async function configureQrDecoder(): Promise<void> {}
