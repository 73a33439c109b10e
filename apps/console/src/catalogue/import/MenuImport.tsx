import { Alert, Button, Stack, Step, StepLabel, Stepper } from '@mui/material';
import { useEffect, type ReactElement } from 'react';
import { Link } from 'react-router-dom';
import { Page } from '../../frame';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PlanSummary } from './PlanSummary';
import { PreviewStep } from './PreviewStep';
import { SectionsStep } from './SectionsStep';
import { STEPS, useMenuImport, type Wizard } from './use-menu-import';

function CurrentStep({ wizard }: { wizard: Wizard }): ReactElement {
  const { stage } = wizard;
  switch (stage.step) {
    case 'File':
      return <FileStep wizard={wizard} />;
    case 'Columns':
      return <ColumnsStep wizard={wizard} preview={stage.preview} />;
    case 'Sections':
      return <SectionsStep wizard={wizard} plan={stage.preview.plan!} />;
    case 'Preview':
      return <PreviewStep wizard={wizard} plan={stage.preview.plan!} />;
    case 'Done':
      return (
        <>
          <Alert severity="success">The menu was imported. Fans see it wherever this outlet is open.</Alert>
          <PlanSummary plan={stage.plan} />
          <Stack direction="row" gap={1}>
            <Button variant="contained" component={Link} to={`/outlets/${stage.draft.outletId}`}>
              See the menu
            </Button>
            <Button color="inherit" onClick={wizard.back}>
              Import another
            </Button>
          </Stack>
        </>
      );
  }
}

export default function MenuImport(): ReactElement {
  const wizard = useMenuImport();
  const { stage } = wizard;
  useEffect(() => {
    window.scrollTo(0, 0);
  }, [stage.step]);
  return (
    <Page
      title="Import a menu"
      subtitle={
        stage.step === 'File'
          ? 'Nothing changes until you have seen a preview.'
          : `${stage.draft.fileName}, for ${stage.draft.outletName}`
      }
      back={{ to: '/menu-items', label: 'Menu items' }}
    >
      <Stepper
        activeStep={stage.step === 'Done' ? STEPS.length : STEPS.indexOf(stage.step)}
        sx={{ maxWidth: 640, ml: -1, flexWrap: 'wrap', rowGap: 1 }}
      >
        {STEPS.map((step) => (
          <Step key={step}>
            <StepLabel>{step}</StepLabel>
          </Step>
        ))}
      </Stepper>
      <Stack gap={2}>
        <CurrentStep wizard={wizard} />
      </Stack>
    </Page>
  );
}
