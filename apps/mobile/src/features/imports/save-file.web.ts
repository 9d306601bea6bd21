import { MINUTE } from '@puzzle-swap/domain/core';

export async function saveFile(name: string, blob: Blob): Promise<void> {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
