import { onlineManager } from '@tanstack/react-query';
import { MEMBER_KEY, restoreSession } from './session';

/** The query cache follows a browser's events by itself, but assumes that it starts online. */
export function followDevice(): void {
  onlineManager.setOnline(navigator.onLine);
  // Tabs share one cookie, so a sign-in or sign-out in another tab holds for this one too.
  window.addEventListener('storage', ({ key }) => key === MEMBER_KEY && void restoreSession());
}
