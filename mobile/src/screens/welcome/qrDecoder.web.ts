import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

const OVERRIDES = { locateFile: () => Asset.fromModule(decoderAsset).uri };

/** Points expo-camera's decoder at our own copy of its WebAssembly. Its default is a CDN. */
export async function configureQrDecoder(): Promise<void> {
  // expo-camera imports it as a chunk, so a static import would move it into the first download.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: OVERRIDES });
}
