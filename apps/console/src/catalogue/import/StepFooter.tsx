import { Alert, Button, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import type { Wizard } from './use-menu-import';

interface StepFooterProps {
  wizard: Wizard;
  label: string;
  /** Why the editor cannot go on yet. */
  blockedBy?: string | false;
  onNext(): void;
}

export const StepFooter = ({ wizard, label, blockedBy, onNext }: StepFooterProps): ReactElement => (
  <Stack gap={1.5} sx={{ position: 'sticky', bottom: 0, zIndex: 2, py: 1.5, bgcolor: 'background.default' }}>
    {wizard.error && <Alert severity="error">{wizard.error.message}</Alert>}
    <Stack direction="row" alignItems="center" gap={1}>
      <Button variant="contained" disabled={Boolean(blockedBy)} loading={wizard.isBusy} onClick={onNext}>
        {label}
      </Button>
      {wizard.stage.step !== 'File' && (
        <Button color="inherit" disabled={wizard.isBusy} onClick={wizard.back}>
          Back
        </Button>
      )}
      <Typography color="textSecondary" role="status" ml={1}>
        {blockedBy}
      </Typography>
    </Stack>
  </Stack>
);
