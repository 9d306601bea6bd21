import { authApi, PASSWORD_LIMITS } from '@puzzle-swap/domain/auth';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n';
import { callAsGuest, startSession } from '@/platform/session';
import { Button, IconButton } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useSchemaForm } from '@/ui/use-schema-form';

function CredentialsScreen({ action }: { action: 'signIn' | 'signUp' }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [shown, setShown] = useState(false);
  const isNew = action === 'signUp';
  const form = useSchemaForm({
    defaultValues: { email: '', password: '' },
    schema: authApi[action].body,
    toInput: (values) => ({ ...values, language }),
    onSubmit: async (body) => startSession(await callAsGuest(authApi[action], { body })),
  });
  return (
    <Screen title="">
      <Text variant="title">{t(`auth.${action}Title`)}</Text>
      <TextField
        {...form.text('email')}
        label={t('auth.email')}
        hint={isNew ? t('auth.emailHint') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        {...form.text('password')}
        label={t('auth.password')}
        hint={isNew ? t('auth.passwordHint', PASSWORD_LIMITS) : undefined}
        secureTextEntry={!shown}
        autoCapitalize="none"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onSubmitEditing={form.submit}
        trailing={
          <IconButton
            icon={shown ? EyeOff : Eye}
            tone="muted"
            label={t(shown ? 'auth.hide' : 'auth.show')}
            onPress={() => setShown(!shown)}
          />
        }
      />
      <ErrorText>{form.failure}</ErrorText>
      <Button label={t(`auth.${action}`)} busy={form.isSubmitting} onPress={form.submit} />
      <Button
        kind="plain"
        label={t(isNew ? 'auth.haveAccount' : 'auth.signUp')}
        onPress={() => router.replace(isNew ? '/sign-in' : '/sign-up')}
      />
    </Screen>
  );
}

export const SignInScreen = () => <CredentialsScreen action="signIn" />;
export const SignUpScreen = () => <CredentialsScreen action="signUp" />;
