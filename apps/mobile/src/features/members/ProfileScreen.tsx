import { isApiError } from '@puzzle-swap/domain/core';
import { membersApi } from '@puzzle-swap/domain/members';
import { useLocalSearchParams } from 'expo-router';
import { SafetyMenu } from '@/features/moderation/SafetyMenu';
import { useApiQuery } from '@/platform/queries';
import { Screen } from '@/ui/Screen';
import { Unloaded } from '@/ui/States';
import { ProfileHeader, ProfileSections } from './ProfileSections';

export function ProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useApiQuery(membersApi.profile, { params: { id } });
  return (
    <Screen title="" actions={profile.data && <SafetyMenu leave member={profile.data} />}>
      {profile.data && !isApiError(profile.error, 'not_found') ? (
        <>
          <ProfileHeader member={profile.data} />
          <ProfileSections id={id} />
        </>
      ) : (
        <Unloaded query={profile} />
      )}
    </Screen>
  );
}
