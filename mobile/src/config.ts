/** Set EXPO_PUBLIC_SERVER_URL when building the phone apps. Welcome can change the address afterwards. */
export const BUILT_IN_SERVER_URL: string = new URL(
  process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000',
).origin;

export const LINK_SCHEME = 'fridgeside';
