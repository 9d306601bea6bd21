import { isApiError } from '@puzzle-swap/domain/core';
import { notificationsApi } from '@puzzle-swap/domain/notifications';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import MailX from 'lucide-react-native/icons/mail-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { callAsGuest } from '@/platform/session';
import { Screen } from '@/ui/Screen';
import { Empty, Unloaded } from '@/ui/States';

export function UnsubscribeScreen() {
  const { t } = useTranslation();
  const { id = '', signature = '' } = useLocalSearchParams<{ id?: string; signature?: string }>();
  const { mutate, isSuccess, ...progress } = useMutation({
    mutationFn: () => callAsGuest(notificationsApi.unsubscribe, { params: { id, signature } }),
  });
  useEffect(() => mutate(), [mutate]);
  const isRefused = isApiError(progress.error) && progress.error.status < 429;
  return (
    <Screen title={t('notifications.title')}>
      {isSuccess || isRefused ? (
        <Empty
          icon={MailX}
          message={t(isSuccess ? 'notifications.unsubscribed' : 'notifications.badLink')}
        />
      ) : (
        <Unloaded query={{ ...progress, refetch: mutate }} />
      )}
    </Screen>
  );
}
