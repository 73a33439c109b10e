import { UNLIT } from '@arena/shared';
import DownIcon from '@mui/icons-material/ArrowDownward';
import UpIcon from '@mui/icons-material/ArrowUpward';
import RemoveIcon from '@mui/icons-material/DeleteOutline';
import { Box, IconButton, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';
import { choicesFrom, ColourInput, FieldRow } from '../frame';
import { TypedInput } from '../frame/forms/TypedInput';

const EFFECTS = choicesFrom({ solid: 'Solid', pulse: 'Pulse', strobe: 'Strobe' });

interface CueRowProps {
  index: number;
  isLast: boolean;
  onMove(by: number): void;
  onRemove(): void;
}

export function CueRow({ index, isLast, onMove, onRemove }: CueRowProps): ReactElement {
  const name = `cue ${index + 1}`;
  return (
    <Stack role="group" aria-label={`Cue ${index + 1}`} direction="row" alignItems="flex-start" gap={1}>
      <Typography color="textSecondary" fontWeight={600} sx={{ width: 24, mt: 2.25 }}>
        {index + 1}
      </Typography>
      <Box sx={{ flex: 1, minWidth: 0 }}>
        <FieldRow>
          <ColourInput source={`cues.${index}.colour`} label="Colour" placeholder={UNLIT.colour} />
          <SelectInput source={`cues.${index}.effect`} label="Effect" choices={EFFECTS} isRequired />
          <TypedInput<number>
            source={`cues.${index}.durationMs`}
            label="Seconds"
            toText={(ms) => String(ms / 1000)}
            fromText={(text) => (Number(text) > 0 ? Math.round(Number(text) * 1000) : null)}
            whyUnusable="Enter seconds, such as 2 or 0.5."
            slotProps={{ htmlInput: { inputMode: 'decimal', autoComplete: 'off' } }}
          />
        </FieldRow>
      </Box>
      <Stack direction="row" mt={1.25}>
        <IconButton aria-label={`Move ${name} earlier`} disabled={index === 0} onClick={() => onMove(-1)}>
          <UpIcon fontSize="small" />
        </IconButton>
        <IconButton aria-label={`Move ${name} later`} disabled={isLast} onClick={() => onMove(1)}>
          <DownIcon fontSize="small" />
        </IconButton>
        <IconButton aria-label={`Remove ${name}`} onClick={onRemove}>
          <RemoveIcon fontSize="small" />
        </IconButton>
      </Stack>
    </Stack>
  );
}
