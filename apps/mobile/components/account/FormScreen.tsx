import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import type { Form } from '../../hooks/useForm';
import { Button, Column, ConfirmDialog, FailureNotice, Screen } from '..';

/** Goes back once saved, and asks before typed text is lost. */
export function FormScreen({
  form,
  children,
}: {
  form: Omit<Form<string>, 'field'>;
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(form.dirty, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (form.saved) navigation.goBack();
  }, [form.saved, navigation]);

  const footer = (
    <>
      <FailureNotice failure={form.failure} />
      <Button label="Save" busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Column space="base">{children}</Column>
      {leaving && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you typed has not been saved."
          confirmLabel="Discard"
          keepLabel="Keep editing"
          onConfirm={() => navigation.dispatch(leaving)}
          onKeep={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}
