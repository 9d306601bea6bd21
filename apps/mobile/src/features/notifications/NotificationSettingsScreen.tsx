import type { NotificationSettings } from '@puzzle-swap/domain/notifications';
import { notificationsApi } from '@puzzle-swap/domain/notifications';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '@/features/auth/use-community';
import { useErrorText } from '@/i18n/errors';
import { useMe } from '@/platform/account';
import { keyOf, useApiMutation, useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ErrorText } from '@/ui/Field';
import { Column } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Unloaded } from '@/ui/States';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { askPermission, type Permission, readPermission } from './system-notification';

function DevicePermission() {
  const { t } = useTranslation();
  const [permission, setPermission] = useState<Permission>();
  useEffect(() => void readPermission().then(setPermission), []);
  if (!permission) return null;
  return (
    <Card>
      <Column gap="none">
        <Text variant="strong">{t('notifications.device')}</Text>
        <Text variant="small" tone="muted">
          {t(`notifications.permissions.${permission}`)}
        </Text>
      </Column>
      {permission === 'unasked' && (
        <Button
          kind="soft"
          label={t('notifications.allow')}
          onPress={() => askPermission().then(setPermission)}
        />
      )}
    </Card>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const [me, client, errorText, sendsMail] = [
    useMe(),
    useQueryClient(),
    useErrorText(),
    useCommunity().data?.sendsMail,
  ];
  const settings = useApiQuery(notificationsApi.settings, {});
  const update = useApiMutation(notificationsApi.updateSettings, {
    invalidates: [notificationsApi.settings],
  });

  function toggle(name: keyof NotificationSettings) {
    function onChange(on: boolean): void {
      client.setQueryData(keyOf(notificationsApi.settings), { ...settings.data, [name]: on });
      update.mutate(
        { body: { [name]: on } },
        { onError: () => client.setQueryData(keyOf(notificationsApi.settings), settings.data) },
      );
    }
    return {
      label: t(`notifications.settings.${name}`),
      value: settings.data?.[name] ?? true,
      onChange,
    };
  }

  return (
    <Screen title={t('notifications.title')}>
      {settings.data ? (
        <>
          <Text tone="muted">{t('notifications.badgesStay')}</Text>
          <Card>
            <Toggle {...toggle('swaps')} />
            <Toggle {...toggle('messages')} />
            <Toggle {...toggle('wishes')} />
          </Card>
          {sendsMail && (
            <Card>
              <Toggle
                {...toggle('mail')}
                hint={t(
                  me.emailConfirmed ? 'notifications.mailHint' : 'auth.errors.email_unconfirmed',
                )}
              />
            </Card>
          )}
          {update.error && <ErrorText>{errorText(update.error)}</ErrorText>}
        </>
      ) : (
        <Unloaded query={settings} />
      )}
      <DevicePermission />
    </Screen>
  );
}
