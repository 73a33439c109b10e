import { Button, Dialog, DialogContent, DialogTitle, type ButtonProps } from '@mui/material';
import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { CallForm, type CallFormProps } from './CallForm';
import { OwnClicks } from '../parts/OwnClicks';

interface FormDialogProps<S extends z.ZodType> extends Omit<CallFormProps<S>, 'extraActions' | 'fillsPage'> {
  /** The button that opens it. */
  label: string;
  button?: ButtonProps;
  title: string;
}

/** A button that opens a short form, which closes once it has been accepted. */
export function FormDialog<S extends z.ZodType>(props: FormDialogProps<S>): ReactElement {
  const { label, button, title, onSubmit, ...form } = props;
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <OwnClicks>
      <Button variant="outlined" {...button} onClick={() => setOpen(true)}>
        {label}
      </Button>
      <Dialog open={isOpen} fullWidth onClose={(_, cause) => cause === 'escapeKeyDown' && close()}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          <CallForm
            {...form}
            onSubmit={(values) => onSubmit(values).then(close)}
            extraActions={
              <Button color="inherit" onClick={close}>
                Cancel
              </Button>
            }
          />
        </DialogContent>
      </Dialog>
    </OwnClicks>
  );
}
