import type { Permission } from './system-notification';

export async function readPermission(): Promise<Permission> {
  // Absent on plain HTTP, and in Safari on a phone until the app is installed.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export const askPermission = () => Notification.requestPermission().then(readPermission);

/** Only while the page is out of sight: in front, it has a banner of its own. One per `subject`. */
export async function showSystemNotification(
  subject: string,
  text: string,
  open: () => void,
): Promise<void> {
  if (document.hasFocus() || (await readPermission()) !== 'granted') return;
  try {
    new Notification(text, { tag: subject }).onclick = () => {
      window.focus();
      open();
    };
  } catch {
    // Chrome on Android lets only a service worker show one.
    await (await navigator.serviceWorker.ready).showNotification(text, { tag: subject });
  }
}
