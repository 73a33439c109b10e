import { useState } from 'react';
import type { z } from 'zod';
import type { Failure } from '../stores/frame/failure';
import { useAction } from './useAction';

export interface Form<Name extends string> {
  /** The props that tie a `Field` to the form. */
  field(name: Name): { value: string; error: string | undefined; onChangeText: (text: string) => void };
  submit: () => unknown;
  busy: boolean;
  /** Something has been typed that is not saved. */
  dirty: boolean;
  saved: boolean;
  /** A failure that belongs to no one field. */
  failure: Failure | undefined;
}

/** Text fields checked with the contract's schema. The server's field errors show in the same places. */
export function useForm<Name extends string, Output>(
  schema: z.ZodType<Output>,
  initial: Record<Name, string>,
  save: (values: Output) => Promise<void>,
): Form<Name> {
  const [typed, setTyped] = useState<Partial<Record<Name, string>>>({});
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});
  const [saved, setSaved] = useState(false);
  const values = { ...initial, ...typed };

  const { run, busy, failure, clearFailure } = useAction(async () => {
    const parsed = schema.safeParse(values);
    const issues = [...(parsed.error?.issues ?? [])].reverse();
    setErrors(Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message])));
    if (!parsed.success) return;
    await save(parsed.data);
    setSaved(true);
  });

  const names = Object.keys(initial) as Name[];
  return {
    field: (name) => ({
      value: values[name],
      error: errors[name] ?? failure?.fields[name],
      onChangeText(text) {
        setTyped((before) => ({ ...before, [name]: text }));
        setErrors((before) => ({ ...before, [name]: undefined }));
        clearFailure();
      },
    }),
    submit: run,
    busy,
    dirty: !saved && names.some((name) => values[name] !== initial[name]),
    saved,
    failure: names.some((name) => failure?.fields[name]) ? undefined : failure,
  };
}
