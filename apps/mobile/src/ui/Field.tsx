import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function ErrorText({ children }: { children: string | undefined }) {
  if (!children) return null;
  return (
    <Text role="alert" variant="small" tone="attention">
      {children}
    </Text>
  );
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <ErrorText>{error}</ErrorText>
      {!error && hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
