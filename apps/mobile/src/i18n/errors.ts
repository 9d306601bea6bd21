import { NetworkError } from '@puzzle-swap/client';
import { type FieldError, isApiError } from '@puzzle-swap/domain/core';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { en } from './en';

// Each feature translates its own codes, under `errors`.
const KEYS = new Map(
  Object.entries(en).flatMap(([feature, { errors }]) =>
    Object.keys(errors).map((code) => [code, `${feature}.errors.${code}` as ParseKeys]),
  ),
);

export function useFieldErrorText(): (error: FieldError) => string {
  const { t } = useTranslation();
  return ({ code, limit }) => t(KEYS.get(code) ?? 'common.errors.server_error', { limit });
}

/** Puts anything that a call can throw into the member's language. */
export function useErrorText(): (error: unknown) => string {
  const textOf = useFieldErrorText();
  return (error) => {
    if (isApiError(error)) return textOf(error);
    return textOf({ code: error instanceof NetworkError ? 'network' : 'server_error' });
  };
}
