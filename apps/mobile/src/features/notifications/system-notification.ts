import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { AppState, Platform } from 'react-native';

export type Permission = 'granted' | 'denied' | 'unasked';

const CHANNEL = 'news';
const openers = new Map<string, () => void>();

Notifications.addNotificationResponseReceivedListener(({ notification }) =>
  openers.get(notification.request.identifier)?.(),
);

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

/** Android shows neither its question nor a notification until a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('notifications.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const readPermission = () => Notifications.getPermissionsAsync().then(toPermission);

export const askPermission = () =>
  ensureChannel()
    .then(() => Notifications.requestPermissionsAsync())
    .then(toPermission);

/** Only while the app is out of sight: in front, it has a banner of its own. One per `subject`. */
export async function showSystemNotification(
  subject: string,
  text: string,
  open: () => void,
): Promise<void> {
  if (AppState.currentState === 'active' || (await readPermission()) !== 'granted') return;
  await ensureChannel();
  openers.set(subject, open);
  await Notifications.scheduleNotificationAsync({
    identifier: subject,
    content: { body: text },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}
