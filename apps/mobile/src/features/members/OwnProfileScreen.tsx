import { type Me, membersApi } from '@puzzle-swap/domain/members';
import { moderationApi } from '@puzzle-swap/domain/moderation';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { AccountMenu } from '@/features/account/AccountMenu';
import { LegalMenu } from '@/features/legal/LegalLinks';
import { useOpenReports } from '@/features/moderation/use-open-reports';
import { useUnreadCount } from '@/features/notifications/use-unread-topic';
import { useErrorText } from '@/i18n/errors';
import { useMe } from '@/platform/account';
import { useApiMutation, useApiPages, useApiQuery, useRefreshOnFocus } from '@/platform/queries';
import { setMe } from '@/platform/session';
import { Card } from '@/ui/Card';
import { SingleChoice } from '@/ui/Choices';
import { ErrorText } from '@/ui/Field';
import { MenuRow } from '@/ui/MenuRow';
import { Screen } from '@/ui/Screen';
import { Toggle } from '@/ui/Toggle';
import { LANGUAGE_OPTIONS } from './labels';
import { ProfileHeader, ProfileSections } from './ProfileSections';

function SettingsMenu() {
  const { t } = useTranslation();
  const [me, openReports, newDecisions] = [useMe(), useOpenReports(), useUnreadCount('decisions')];
  const hasSanctions = Boolean(useApiPages(moderationApi.sanctions, { query: {} }).data?.length);
  const to = (screen: string) => () => router.push(screen);
  return (
    <Card flush>
      {me.isModerator && (
        <MenuRow
          icon={Shield}
          label={t('moderation.title')}
          badge={openReports}
          onPress={to('/moderation')}
        />
      )}
      {hasSanctions && (
        <MenuRow
          icon={Scale}
          label={t('moderation.decisions')}
          badge={newDecisions}
          onPress={to('/decisions')}
        />
      )}
      <MenuRow icon={Pencil} label={t('members.edit')} onPress={to('/edit-profile')} />
      <MenuRow
        icon={KeyRound}
        label={t('auth.settingsTitle')}
        badge={me.mustConfirmEmail ? 1 : 0}
        onPress={to('/sign-in-settings')}
      />
      <MenuRow
        icon={Bell}
        label={t('notifications.title')}
        onPress={to('/notification-settings')}
      />
      <MenuRow icon={Ban} label={t('blocks.title')} onPress={to('/blocked')} />
    </Card>
  );
}

export function OwnProfileScreen() {
  const { t } = useTranslation();
  const [me, errorText] = [useMe(), useErrorText()];
  const profile = useApiQuery(membersApi.profile, { params: { id: me.id } });
  const update = useApiMutation(membersApi.updateMe);
  useRefreshOnFocus('/users/');

  function change(body: Partial<Pick<Me, 'language' | 'away'>>): void {
    void setMe({ ...me, ...body });
    // A language is worth having on this device alone, but away mode is nothing without the server.
    update.mutate({ body }, { onError: () => 'away' in body && setMe(me) });
  }

  return (
    <Screen root title={t('common.tabs.profile')}>
      <ProfileHeader member={profile.data ?? me} />
      <Card>
        <Toggle
          label={t('members.away')}
          hint={t('members.awayHint')}
          value={Boolean(me.away)}
          onChange={(away) => change({ away })}
        />
        <SingleChoice
          label={t('members.language')}
          options={LANGUAGE_OPTIONS}
          value={me.language}
          onChange={(language) => change({ language })}
        />
        {update.error && <ErrorText>{errorText(update.error)}</ErrorText>}
      </Card>
      <SettingsMenu />
      <AccountMenu />
      <LegalMenu />
      <ProfileSections id={me.id} />
    </Screen>
  );
}
