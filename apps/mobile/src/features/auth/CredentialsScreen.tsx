import { authApi } from '@puzzle-swap/domain/auth';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '@/features/legal/LegalLinks';
import { ServerField } from '@/features/server/ServerField';
import { useLanguage } from '@/i18n';
import { callAsGuest, startSession } from '@/platform/session';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { LanguageButton } from '@/ui/LanguageButton';
import { Column } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useSchemaForm } from '@/ui/use-schema-form';
import { EmailField, PasswordField } from './fields';
import { useCommunity } from './use-community';

type Action = 'signIn' | 'signUp';

function CredentialsForm({ action }: { action: Action }) {
  const { t } = useTranslation();
  const [language, community] = [useLanguage(), useCommunity().data];
  const { invitation = '' } = useLocalSearchParams<{ invitation?: string }>();
  const isNew = action === 'signUp';
  const form = useSchemaForm({
    defaultValues: { email: '', password: '', invitation },
    schema: authApi[action].body,
    toInput: (values) => ({ ...values, language }),
    onSubmit: async (body) => startSession(await callAsGuest(authApi[action], { body })),
  });
  const { email } = form.values;
  return (
    <>
      <ServerField />
      <EmailField {...form.text('email')} hint={isNew ? t('auth.emailHint') : undefined} />
      <PasswordField {...form.text('password')} isNew={isNew} onSubmitEditing={form.submit} />
      {isNew && (community?.invitationOnly || form.errorOf('invitation')) && (
        <TextField
          {...form.text('invitation')}
          label={t('auth.invitation')}
          hint={t('auth.invitationHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <ErrorText>{form.failure}</ErrorText>
      <Button label={t(`auth.${action}`)} busy={form.isSubmitting} onPress={form.submit} />
      {!isNew && community?.sendsMail && (
        <Button
          kind="soft"
          label={t('auth.useCode')}
          onPress={() => router.push({ pathname: '/sign-in-code', params: { email } })}
        />
      )}
      <Column gap="none">
        {!isNew && (
          <Button
            kind="plain"
            label={t('auth.forgot')}
            onPress={() => router.push({ pathname: '/reset-password', params: { email } })}
          />
        )}
        <Button
          kind="plain"
          label={t(isNew ? 'auth.haveAccount' : 'auth.signUp')}
          onPress={() => router.replace(isNew ? '/sign-in' : '/sign-up')}
        />
      </Column>
      {isNew && <LegalLinks />}
    </>
  );
}

function CredentialsScreen({ action }: { action: Action }) {
  const { t } = useTranslation();
  return (
    <Screen title="" actions={<LanguageButton />}>
      <Text variant="title">{t(`auth.${action}Title`)}</Text>
      <CredentialsForm action={action} />
    </Screen>
  );
}

export const SignInForm = () => <CredentialsForm action="signIn" />;
export const SignInScreen = () => <CredentialsScreen action="signIn" />;
export const SignUpScreen = () => <CredentialsScreen action="signUp" />;
