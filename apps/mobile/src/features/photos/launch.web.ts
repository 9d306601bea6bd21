import type { PhotoSource } from './launch';

/** Not expo-image-picker, which refuses a HEIC file on a system that does not know the type. */
export function launch(source: PhotoSource, max: number): Promise<{ uri: string }[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    multiple: max > 1 && source === 'library',
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  return new Promise((resolve) => {
    function finish(): void {
      resolve(Array.from(input.files ?? [], (file) => ({ uri: URL.createObjectURL(file) })));
      input.remove();
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari drops the events of an input that is not in the page.
    document.body.append(input);
    input.click();
  });
}
