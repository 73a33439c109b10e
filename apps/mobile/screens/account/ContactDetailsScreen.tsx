import { displayName, phoneNumber } from '@arena/shared';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Field } from '../../components';
import { FormScreen } from '../../components/account/FormScreen';
import { useForm } from '../../hooks/useForm';
import { saveContactDetails } from '../../stores/contact-details';
import { useProfile } from '../../stores/session';

const schema = z.object({
  displayName,
  phone: z
    .string()
    .transform((typed): string | null => typed.trim() || null)
    .pipe(phoneNumber.nullable()),
});

export function ContactDetailsScreen(): ReactNode {
  const profile = useProfile();
  const form = useForm(
    schema,
    { displayName: profile?.displayName ?? '', phone: profile?.phone ?? '' },
    saveContactDetails,
  );
  return (
    <FormScreen form={form}>
      <Field label="Name" autoComplete="name" autoCapitalize="words" {...form.field('displayName')} />
      <Field
        label="Phone"
        hint="Optional."
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={form.submit}
        {...form.field('phone')}
      />
    </FormScreen>
  );
}
