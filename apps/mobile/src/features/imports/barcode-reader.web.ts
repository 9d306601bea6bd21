import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, the camera would fetch its reader from a CDN, which would learn who is scanning. */
export async function prepareBarcodeReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: OVERRIDES });
}

const OVERRIDES = { locateFile: () => readerUrl };
