import { setStringAsync } from 'expo-clipboard';
import ShareIcon from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { serverUrl } from '@/platform/server-address';
import { IconButton } from './Button';
import { showToast } from './Toast';
import type { Tone } from './theme';

interface ShareButtonProps {
  title: string;
  /** The screen's route, such as `/items/abc`. */
  path: string;
  ground?: Tone;
}

/** Shares a web address, which opens for someone without the app too. */
export function ShareButton({ title, path, ground }: ShareButtonProps) {
  const { t } = useTranslation();
  const url = `${serverUrl()}/app${path}`;

  async function share(): Promise<void> {
    // Android passes on only the message.
    const message = Platform.OS === 'android' ? `${title}\n${url}` : title;
    try {
      await Share.share({ title, message, url });
    } catch (error) {
      const wasCancelled = error instanceof Error && error.name === 'AbortError';
      // Many desktop browsers have no share sheet.
      if (!wasCancelled) showToast((await setStringAsync(url)) ? t('phone.linkCopied') : url);
    }
  }

  return <IconButton icon={ShareIcon} label={t('phone.share')} ground={ground} onPress={share} />;
}
