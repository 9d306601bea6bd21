import { type Language, membersApi } from '@puzzle-swap/domain/members';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/i18n/errors';
import { useMe } from '@/platform/account';
import { useApiMutation, useApiQuery, useRefreshOnFocus } from '@/platform/queries';
import { setMe, signOut } from '@/platform/session';
import { Card } from '@/ui/Card';
import { SingleChoice } from '@/ui/Choices';
import { MenuRow } from '@/ui/MenuRow';
import { Screen } from '@/ui/Screen';
import { LANGUAGE_OPTIONS } from './labels';
import { ProfileHeader, ProfileSections } from './ProfileSections';

export function OwnProfileScreen() {
  const { t } = useTranslation();
  const [me, errorText] = [useMe(), useErrorText()];
  const profile = useApiQuery(membersApi.profile, { params: { id: me.id } });
  const update = useApiMutation(membersApi.updateMe);
  useRefreshOnFocus('/users/');

  function switchTo(language: Language): void {
    void setMe({ ...me, language });
    update.mutate({ body: { language } });
  }

  return (
    <Screen root title={t('common.tabs.profile')}>
      <ProfileHeader member={profile.data ?? me} />
      <SingleChoice
        label={t('members.language')}
        options={LANGUAGE_OPTIONS}
        value={me.language}
        error={update.error ? errorText(update.error) : undefined}
        onChange={switchTo}
      />
      <Card flush>
        <MenuRow
          icon={Pencil}
          label={t('members.edit')}
          onPress={() => router.push('/edit-profile')}
        />
        <MenuRow icon={Ban} label={t('blocks.title')} onPress={() => router.push('/blocked')} />
        <MenuRow icon={LogOut} label={t('members.signOut')} detail={me.email} onPress={signOut} />
        <MenuRow
          danger
          icon={Trash}
          label={t('account.title')}
          onPress={() => router.push('/delete-account')}
        />
      </Card>
      <ProfileSections id={me.id} />
    </Screen>
  );
}
