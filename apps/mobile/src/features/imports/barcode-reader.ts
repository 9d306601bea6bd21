/** A phone reads barcodes by itself. */
export async function prepareBarcodeReader(): Promise<void> {}
