/** Phones get new versions from their store. */
export function UpdateBanner() {
  return null;
}
