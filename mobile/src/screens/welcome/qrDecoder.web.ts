import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

const OVERRIDES = { locateFile: () => Asset.fromModule(decoderAsset).uri };

/** Points expo-camera's decoder at our own copy of its WebAssembly. Its default is a CDN. */
export function configureQrDecoder(): void {
  prepareZXingModule({ overrides: OVERRIDES });
}
