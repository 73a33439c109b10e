import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  type ButtonProps,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { OwnClicks } from './OwnClicks';

interface ConfirmButtonProps extends Pick<
  ButtonProps,
  'color' | 'variant' | 'size' | 'disabled' | 'startIcon'
> {
  label: string;
  question: string;
  /** What will happen. */
  children: ReactNode;
  onConfirm(): Promise<unknown>;
}

/** Asks before something that cannot be undone. A refusal is shown in the dialog. */
export function ConfirmButton({
  label,
  question,
  children,
  onConfirm,
  ...look
}: ConfirmButtonProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const action = useMutation({ mutationFn: () => onConfirm(), onSuccess: () => setOpen(false) });
  function close(): void {
    setOpen(false);
    action.reset();
  }
  return (
    <OwnClicks>
      <Button color="error" {...look} onClick={() => setOpen(true)}>
        {label}
      </Button>
      <Dialog open={isOpen} onClose={close} maxWidth="xs" fullWidth>
        <DialogTitle>{question}</DialogTitle>
        <DialogContent>
          {children}
          {action.error && (
            <Alert severity="error" sx={{ mt: 2 }}>
              {action.error.message}
            </Alert>
          )}
        </DialogContent>
        <DialogActions sx={{ px: 3, pb: 2.5 }}>
          <Button color="inherit" onClick={close}>
            Go back
          </Button>
          <Button
            variant="contained"
            color={look.color ?? 'error'}
            loading={action.isPending}
            onClick={() => action.mutate()}
          >
            {label}
          </Button>
        </DialogActions>
      </Dialog>
    </OwnClicks>
  );
}
