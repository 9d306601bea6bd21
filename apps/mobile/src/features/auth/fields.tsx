import { PASSWORD_LIMITS } from '@puzzle-swap/domain/auth';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/Button';
import type { FieldProps } from '@/ui/Field';
import { type InputProps, TextField } from '@/ui/TextField';

type Props = Partial<InputProps & FieldProps>;

export function EmailField(props: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint', PASSWORD_LIMITS) : undefined}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          tone="muted"
          label={t(shown ? 'auth.hide' : 'auth.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function CodeField(props: Props) {
  const { t } = useTranslation();
  return (
    <TextField label={t('auth.code')} inputMode="numeric" autoComplete="one-time-code" {...props} />
  );
}
