import { deleteOwnAccount, deletionWarnings, WHAT_DELETION_DOES, type DeletionOutlook } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import {
  AppText,
  Button,
  Column,
  ConfirmDialog,
  FailureNotice,
  Field,
  ListRow,
  Loaded,
  Notice,
  Screen,
  Section,
} from '../../components';
import { useForm } from '../../hooks/useForm';
import { openTab } from '../../navigation/actions';
import { deleteAccountShown, deletionOutlooks } from '../../stores/account-deletion';

const schema = deleteOwnAccount.body.pick({ password: true });

export function DeleteAccountScreen(): ReactNode {
  const copy = deletionOutlooks.useCopy({});
  // What the fan agrees to is what was on the screen when they were asked.
  const [asked, setAsked] = useState<DeletionOutlook>();
  const form = useForm(schema, { password: '' }, async ({ password }) => {
    if (!asked) return;
    await deleteAccountShown(asked, password);
    openTab('Account');
  });
  const password = form.field('password');
  // With no password typed, submitting only marks the field.
  const ask = (): unknown => (password.value ? setAsked(copy.data) : form.submit());

  const footer = copy.data && (
    <>
      <FailureNotice failure={form.failure} />
      <Field
        label="Your password"
        autoComplete="current-password"
        autoCapitalize="none"
        secureTextEntry
        onSubmitEditing={ask}
        {...password}
      />
      <Button kind="danger" label="Delete my account" busy={form.busy} onPress={ask} />
    </>
  );
  return (
    <Screen onRefresh={copy.refresh} footer={footer}>
      <Loaded copy={copy}>{(outlook) => <Consequences outlook={outlook} />}</Loaded>
      {asked && (
        <ConfirmDialog
          title="Delete your account for good?"
          message="This cannot be undone."
          confirmLabel="Yes, delete it"
          keepLabel="Keep my account"
          onConfirm={() => {
            void form.submit();
            setAsked(undefined);
          }}
          onKeep={() => setAsked(undefined)}
        />
      )}
    </Screen>
  );
}

function Consequences({ outlook }: { outlook: DeletionOutlook }): ReactNode {
  const warnings = deletionWarnings(outlook);
  return (
    <>
      <Column>
        <AppText variant="heading">Deleting your account cannot be undone.</AppText>
        {warnings.map((warning) => (
          <Notice key={warning.text} {...warning} />
        ))}
      </Column>
      <Section label="Your data">
        <ListRow icon="trash-outline" title="Removed" detail={WHAT_DELETION_DOES.removed} />
        <ListRow icon="receipt-outline" title="Kept" detail={WHAT_DELETION_DOES.kept} />
      </Section>
    </>
  );
}
