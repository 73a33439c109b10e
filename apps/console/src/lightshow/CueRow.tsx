import { corner, hexColour, UNLIT } from '@arena/shared';
import DownIcon from '@mui/icons-material/ArrowDownward';
import UpIcon from '@mui/icons-material/ArrowUpward';
import RemoveIcon from '@mui/icons-material/DeleteOutline';
import { Box, IconButton, InputAdornment, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { SelectInput, TextInput, useInput } from 'react-admin';
import { choicesFrom, FieldRow } from '../frame';
import { TypedInput } from '../frame/forms/TypedInput';

const EFFECTS = choicesFrom({ solid: 'Solid', pulse: 'Pulse', strobe: 'Strobe' });

function CueColourInput({ source }: { source: string }): ReactElement {
  const { field } = useInput({ source });
  const swatch = (
    <InputAdornment position="start">
      <Box
        component="input"
        type="color"
        aria-label="Pick from a palette"
        value={hexColour.safeParse(field.value).data ?? UNLIT.colour}
        onChange={({ target }) => field.onChange(target.value.toUpperCase())}
        sx={{
          width: 32,
          height: 28,
          p: 0,
          border: 0,
          borderRadius: `${corner.tag}px`,
          bgcolor: 'transparent',
        }}
      />
    </InputAdornment>
  );
  return <TextInput source={source} label="Colour" slotProps={{ input: { startAdornment: swatch } }} />;
}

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
          <CueColourInput source={`cues.${index}.colour`} />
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
