import { CallFailure } from '@arena/api-client';
import { Alert, Button, Stack } from '@mui/material';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Form, RecordContextProvider, type RaRecord } from 'react-admin';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { refreshScreen } from '../server/client';
import { fitToSchema, resolverFor } from './check-values';

export interface CallFormProps<S extends z.ZodType> {
  /** Usually an endpoint's `body`. */
  schema: S;
  /** What is being edited. The form starts again when it changes. */
  record?: object;
  defaultValues?: object;
  submitLabel: string;
  onSubmit(values: z.input<S>): Promise<unknown>;
  /** Beside the submit button. */
  extraActions?: ReactNode;
  /** A whole page's form: its buttons stay in view, and leaving with changes asks first. */
  fillsPage?: boolean;
  children: ReactNode;
}

type FooterProps = Pick<CallFormProps<z.ZodType>, 'submitLabel' | 'extraActions' | 'fillsPage'> & {
  failure: Error | undefined;
};

const STUCK = { position: 'sticky', bottom: 0, zIndex: 2, py: 1.5, bgcolor: 'background.default' };

function Footer({ submitLabel, extraActions, fillsPage, failure }: FooterProps): ReactElement {
  const { errors, isSubmitting } = useFormState();
  const { root, whole, ...fields } = errors;
  const refusal = root ? failure : undefined;
  const problem =
    refusal?.message ?? whole?.message ?? (Object.keys(fields).length > 0 && 'Check the marked fields.');
  const isStale = refusal instanceof CallFailure && refusal.code === 'changed_meanwhile';
  return (
    <Stack gap={1.5} sx={fillsPage ? STUCK : { pt: 1 }}>
      {problem && (
        <Alert
          severity="error"
          action={isStale && <Button onClick={refreshScreen}>Load their version</Button>}
        >
          {String(problem)}
        </Alert>
      )}
      <Stack direction="row" alignItems="center" gap={1}>
        <Button type="submit" variant="contained" loading={isSubmitting} sx={{ minWidth: 112 }}>
          {submitLabel}
        </Button>
        {extraActions}
      </Stack>
    </Stack>
  );
}

/** A form checked by the contract's schema, which shows the server's refusals beside their fields. */
export function CallForm<S extends z.ZodType>(props: CallFormProps<S>): ReactElement {
  const { schema, record, defaultValues, onSubmit, children, ...footer } = props;
  const [failure, setFailure] = useState<Error>();

  async function submit(values: FieldValues): Promise<object | undefined> {
    try {
      await onSubmit(fitToSchema(schema, values) as z.input<S>);
    } catch (error) {
      setFailure(error as Error);
      return { ...(error instanceof CallFailure && error.fields), root: { refused: 'refused' } };
    }
  }

  return (
    // React passes a dialog's submit up to whichever form opened it.
    <div onSubmit={(event) => event.stopPropagation()}>
      <RecordContextProvider value={record as RaRecord | undefined}>
        <Form
          noValidate
          disableInvalidFormNotification
          warnWhenUnsavedChanges={footer.fillsPage}
          resolver={resolverFor(schema)}
          defaultValues={defaultValues}
          onSubmit={submit}
        >
          <Stack gap={footer.fillsPage ? 3 : 0}>{children}</Stack>
          <Footer {...footer} failure={failure} />
        </Form>
      </RecordContextProvider>
    </div>
  );
}
