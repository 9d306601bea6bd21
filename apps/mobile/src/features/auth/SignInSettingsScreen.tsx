import { authApi } from '@puzzle-swap/domain/auth';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/i18n/errors';
import { useMe } from '@/platform/account';
import { call } from '@/platform/api';
import { setMe } from '@/platform/session';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ErrorText } from '@/ui/Field';
import { MenuRow } from '@/ui/MenuRow';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { useSchemaForm } from '@/ui/use-schema-form';
import { ConfirmEmailSheet } from './ConfirmEmailSheet';
import { EmailField, PasswordField } from './fields';
import { useCommunity } from './use-community';

function ChangeEmailSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [awaited, setAwaited] = useState<{ email: string; password: string }>();
  const sendsMail = useCommunity().data?.sendsMail;
  const form = useSchemaForm({
    defaultValues: { email: '', password: '' },
    schema: authApi.changeEmail.body,
    async onSubmit(body) {
      await setMe(await call(authApi.changeEmail, { body }));
      if (sendsMail) setAwaited(body);
      else onClose();
    },
  });
  if (awaited) {
    return (
      <ConfirmEmailSheet
        email={awaited.email}
        resend={() => call(authApi.changeEmail, { body: awaited })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('auth.changeEmail')}
      dirty={form.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />}
    >
      <EmailField {...form.text('email')} label={t('auth.newEmail')} />
      <PasswordField {...form.text('password')} onSubmitEditing={form.submit} />
      <ErrorText>{form.failure}</ErrorText>
    </Sheet>
  );
}

function ChangePasswordSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    defaultValues: { currentPassword: '', password: '' },
    schema: authApi.changePassword.body,
    async onSubmit(body) {
      await call(authApi.changePassword, { body });
      onClose();
      showToast(t('auth.passwordChanged'));
    },
  });
  return (
    <Sheet
      title={t('auth.changePassword')}
      dirty={form.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />}
    >
      <PasswordField {...form.text('currentPassword')} label={t('auth.currentPassword')} />
      <PasswordField
        {...form.text('password')}
        isNew
        label={t('auth.newPassword')}
        onSubmitEditing={form.submit}
      />
      <ErrorText>{form.failure}</ErrorText>
    </Sheet>
  );
}

export function SignInSettingsScreen() {
  const { t } = useTranslation();
  const [me, sendsMail, errorText] = [useMe(), useCommunity().data?.sendsMail, useErrorText()];
  const [sheet, setSheet] = useState<'confirm' | 'email' | 'password'>();
  const close = () => setSheet(undefined);
  const sendCode = () => call(authApi.sendConfirmation);
  const sending = useMutation({
    networkMode: 'always',
    mutationFn: sendCode,
    onSuccess: () => setSheet('confirm'),
  });
  return (
    <Screen title={t('auth.settingsTitle')}>
      {sendsMail && me.email !== '' && !me.emailConfirmed && (
        <Card>
          <Text>{t(me.mustConfirmEmail ? 'auth.whyConfirmFirst' : 'auth.whyConfirm')}</Text>
          <Button
            label={t('auth.sendCode')}
            busy={sending.isPending}
            onPress={() => sending.mutate()}
          />
          <Button kind="soft" label={t('auth.haveCode')} onPress={() => setSheet('confirm')} />
          {sending.error && <ErrorText>{errorText(sending.error)}</ErrorText>}
        </Card>
      )}
      <Card flush>
        <MenuRow
          icon={Mail}
          label={t('auth.changeEmail')}
          detail={me.email || t('auth.noEmail')}
          onPress={() => setSheet('email')}
        />
        <MenuRow
          icon={KeyRound}
          label={t('auth.changePassword')}
          onPress={() => setSheet('password')}
        />
      </Card>
      <Button
        kind="plain"
        label={t('auth.forgot')}
        onPress={() => router.push({ pathname: '/reset-password', params: { email: me.email } })}
      />
      {sheet === 'confirm' && (
        <ConfirmEmailSheet email={me.email} resend={sendCode} onClose={close} />
      )}
      {sheet === 'email' && <ChangeEmailSheet onClose={close} />}
      {sheet === 'password' && <ChangePasswordSheet onClose={close} />}
    </Screen>
  );
}
