import { authApi } from '@puzzle-swap/domain/auth';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HostContact } from '@/features/legal/HostContact';
import { callAsGuest, startSession } from '@/platform/session';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { Unloaded } from '@/ui/States';
import { Text } from '@/ui/Text';
import { useSchemaForm } from '@/ui/use-schema-form';
import { CodeField, EmailField, PasswordField } from './fields';
import { useCommunity } from './use-community';

type Purpose = 'sign_in' | 'reset';

function AskForCode({
  purpose,
  email,
  onSent,
}: {
  purpose: Purpose;
  email: string;
  onSent(email: string): void;
}) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    defaultValues: { email, purpose },
    schema: authApi.sendCode.body,
    onSubmit: (body) => callAsGuest(authApi.sendCode, { body }).then(() => onSent(body.email)),
  });
  return (
    <>
      <EmailField {...form.text('email')} onSubmitEditing={form.submit} />
      <ErrorText>{form.failure}</ErrorText>
      <Button label={t('auth.sendCode')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

/** `code` is given when the member came by the host's link, and so has nothing to type. */
function UseCode({
  purpose,
  email,
  code = '',
}: {
  purpose: Purpose;
  email: string;
  code?: string;
}) {
  const { t } = useTranslation();
  const isReset = purpose === 'reset';
  const form = useSchemaForm({
    defaultValues: { code, password: '' },
    schema: authApi.resetPassword.body.partial(isReset ? {} : { password: true }),
    toInput: (values) => ({ email, code: values.code, ...(isReset && values) }),
    async onSubmit(body, { password }) {
      await startSession(
        await (isReset
          ? callAsGuest(authApi.resetPassword, { body: { ...body, password } })
          : callAsGuest(authApi.signIn, { body })),
      );
      if (isReset) router.replace('/');
    },
  });
  return (
    <>
      <Text>{code ? email : t('auth.codeMaybeSent', { email })}</Text>
      {!code && <CodeField {...form.text('code')} onSubmitEditing={form.submit} />}
      {isReset && (
        <PasswordField
          {...form.text('password')}
          isNew
          label={t('auth.newPassword')}
          onSubmitEditing={form.submit}
        />
      )}
      <ErrorText>{form.failure ?? (code ? form.errorOf('code') : undefined)}</ErrorText>
      <Button
        label={t(isReset ? 'auth.changePassword' : 'auth.signIn')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

function CodeScreen({ purpose }: { purpose: Purpose }) {
  const { t } = useTranslation();
  const community = useCommunity();
  const link = useLocalSearchParams<{ email?: string; code?: string }>();
  const [{ email, sent }, setProgress] = useState({ email: link.email ?? '', sent: false });

  function step() {
    if (link.code) return <UseCode purpose={purpose} email={email} code={link.code} />;
    if (!community.data) return <Unloaded query={community} />;
    if (!community.data.sendsMail) {
      return (
        <>
          <Text>{t('auth.askHost')}</Text>
          <HostContact />
        </>
      );
    }
    if (!sent)
      return (
        <AskForCode
          purpose={purpose}
          email={email}
          onSent={(to) => setProgress({ email: to, sent: true })}
        />
      );
    return (
      <>
        <UseCode purpose={purpose} email={email} />
        <Button
          kind="plain"
          label={t('auth.newCode')}
          onPress={() => setProgress({ email, sent: false })}
        />
        <Text variant="small" tone="muted">
          {t('auth.noCode')}
        </Text>
        <HostContact />
      </>
    );
  }

  return (
    <Screen title="">
      <Text variant="title">{t(purpose === 'reset' ? 'auth.resetTitle' : 'auth.useCode')}</Text>
      {step()}
    </Screen>
  );
}

export const CodeSignInScreen = () => <CodeScreen purpose="sign_in" />;
export const ResetPasswordScreen = () => <CodeScreen purpose="reset" />;
