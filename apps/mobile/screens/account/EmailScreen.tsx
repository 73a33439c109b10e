import { changeEmail } from '@arena/shared';
import type { ReactNode } from 'react';
import { Field } from '../../components';
import { FormScreen } from '../../components/account/FormScreen';
import { useForm } from '../../hooks/useForm';
import { saveEmail } from '../../stores/contact-details';
import { useProfile } from '../../stores/session';

export function EmailScreen(): ReactNode {
  const form = useForm(changeEmail.body, { email: useProfile()?.email ?? '', password: '' }, saveEmail);
  return (
    <FormScreen form={form}>
      <Field
        label="Email"
        hint="You sign in with this."
        autoComplete="email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('email')}
      />
      <Field
        label="Password"
        hint="To prove that it is you."
        autoComplete="current-password"
        autoCapitalize="none"
        secureTextEntry
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </FormScreen>
  );
}
