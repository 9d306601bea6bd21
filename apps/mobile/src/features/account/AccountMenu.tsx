import { accountApi } from '@puzzle-swap/domain/account';
import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/features/outbox/use-sign-out';
import { useErrorText } from '@/i18n/errors';
import { useMe } from '@/platform/account';
import { call } from '@/platform/api';
import { serverUrl } from '@/platform/server-address';
import { Card } from '@/ui/Card';
import { MenuRow } from '@/ui/MenuRow';
import { showToast } from '@/ui/Toast';

/** What every account can do, even a suspended one. */
export function AccountMenu() {
  const { t } = useTranslation();
  const [me, errorText] = [useMe(), useErrorText()];
  const download = useMutation({
    networkMode: 'always',
    mutationFn: async () => openURL(serverUrl() + (await call(accountApi.archiveLink)).url),
    onError: (error) => showToast(errorText(error)),
  });
  const signOut = useSignOut();
  return (
    <Card flush>
      <MenuRow
        icon={Download}
        label={t('account.download')}
        detail={t('account.downloadHint')}
        disabled={download.isPending}
        onPress={() => download.mutate()}
      />
      <MenuRow icon={LogOut} label={t('members.signOut')} detail={me.email} onPress={signOut.ask} />
      {signOut.dialog}
      <MenuRow
        danger
        icon={Trash}
        label={t('account.title')}
        onPress={() => router.push('/delete-account')}
      />
    </Card>
  );
}
