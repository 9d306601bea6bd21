import { type FieldErrors, isApiError, validate } from '@puzzle-swap/domain/core';
import { evaluate, useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import type { z } from 'zod';
import { useErrorText, useFieldErrorText } from '@/i18n/errors';

interface Options<Values, S extends z.ZodType> {
  defaultValues: Values;
  /** The schema that the route validates with. */
  schema: S;
  /** Turns what the controls hold into what the schema expects, keeping the field names. */
  toInput?(values: Values): unknown;
  onSubmit(input: z.output<S>, values: Values): Promise<unknown>;
}

type TextName<Values> = {
  [K in keyof Values]: Values[K] extends string ? K : never;
}[keyof Values] &
  string;

/** A form whose errors, its own or the server's, show beside their fields with nothing lost. */
export function useSchemaForm<Values extends object, S extends z.ZodType>(
  options: Options<Values, S>,
) {
  const [defaultValues] = useState(options.defaultValues);
  const { schema, toInput = (values) => values } = options;
  const [errorText, fieldErrorText] = [useErrorText(), useFieldErrorText()];
  const [refused, setRefused] = useState<{ error: unknown; values: Values }>();
  const [saved, setSaved] = useState(defaultValues);

  const form = useForm({
    defaultValues,
    async onSubmit({ value: values }) {
      setRefused(undefined);
      const { value, fields } = validate(schema, toInput(values));
      if (fields) return;
      await options.onSubmit(value, values).then(
        () => setSaved(values),
        (error) => setRefused({ error, values }),
      );
    },
  });
  const { values, isSubmitting, submissionAttempts } = useStore(form.store, (state) => state);

  type Name = keyof Values & string;
  const own: FieldErrors =
    (submissionAttempts > 0 && validate(schema, toInput(values)).fields) || {};
  const fromServer: FieldErrors = (isApiError(refused?.error) && refused.error.fields) || {};
  const blamesAField = Object.keys(fromServer).some((name) => name in values);

  function errorOf(name: Name): string | undefined {
    const error =
      own[name] ?? (refused?.values[name] === values[name] ? fromServer[name] : undefined);
    return error && fieldErrorText(error);
  }

  function set<N extends Name>(name: N, value: Values[N] | ((now: Values[N]) => Values[N])): void {
    form.setFieldValue(name as never, value as never);
  }

  /** Takes what is now stored, into the fields that the member has not changed. */
  function follow(stored: Values): void {
    for (const name of Object.keys(stored) as Name[])
      if (evaluate(values[name], saved[name])) set(name, stored[name]);
    setSaved(stored);
  }

  return {
    values,
    set,
    follow,
    errorOf,
    submit: () => void (form.state.isSubmitting || form.handleSubmit()),
    isSubmitting,
    /** Whether leaving now would lose something. */
    isDirty: !isSubmitting && !evaluate(values, saved),
    hasFieldErrors: Object.keys(own).length > 0 || blamesAField,
    /** A failure that belongs to no field, to show beside the submit button. */
    failure: refused && !blamesAField ? errorText(refused.error) : undefined,
    /** The props of a `TextField`. */
    text: (name: TextName<Values>) => ({
      value: values[name] as string,
      error: errorOf(name),
      onChangeText: (text: string) => set(name, text as Values[typeof name]),
    }),
    /** The props of a choice or a toggle. */
    control: <N extends Name>(name: N) => ({
      value: values[name],
      error: errorOf(name),
      onChange: (value: Values[N]) => set(name, value),
    }),
  };
}
