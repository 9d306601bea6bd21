/** The web app belongs to the club that serves it. */
export function ServerField() {
  return null;
}
