import {
  FLASHES_PER_SECOND,
  LIGHTSHOW_LIMITS,
  palette,
  saveLightCues,
  type Lightshow,
  type WrittenCue,
} from '@arena/shared';
import AddIcon from '@mui/icons-material/Add';
import { Button, Stack } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { BooleanInput } from 'react-admin';
import { useFieldArray } from 'react-hook-form';
import { CallForm, Panel, useAction } from '../frame';
import { CueRow } from './CueRow';

const NEW_CUE: WrittenCue = { colour: palette.accent, effect: 'solid', durationMs: 2000 };

function CueRows(): ReactElement {
  const { fields, append, move, remove } = useFieldArray({ name: 'cues' });
  return (
    <Stack>
      {fields.map(({ id }, index) => (
        <CueRow
          key={id}
          index={index}
          isLast={index === fields.length - 1}
          onMove={(by) => move(index, index + by)}
          onRemove={() => remove(index)}
        />
      ))}
      <Stack direction="row" alignItems="center" justifyContent="space-between" flexWrap="wrap" gap={1}>
        <Button
          variant="outlined"
          startIcon={<AddIcon />}
          disabled={fields.length >= LIGHTSHOW_LIMITS.cues}
          onClick={() => append(NEW_CUE, { shouldFocus: false })}
        >
          Add a cue
        </Button>
        <BooleanInput source="repeats" label="Repeat until stopped" helperText={false} />
      </Stack>
    </Stack>
  );
}

export function CueForm({ eventId, show }: { eventId: string; show: Lightshow }): ReactElement {
  const save = useAction(saveLightCues, 'Cues saved');
  // A start or a stop changes the cues' times, and must not start the form again.
  const [record] = useState(show);
  return (
    <CallForm
      fillsPage
      schema={saveLightCues.body}
      record={record}
      submitLabel="Save cues"
      onSubmit={(body) => save.mutateAsync({ params: { eventId }, body })}
    >
      <Panel
        title="Cues"
        hint={`They play in order. Black makes a pause. A show with more than ${FLASHES_PER_SECOND} flashes in any second cannot be saved.`}
      >
        <CueRows />
      </Panel>
    </CallForm>
  );
}
