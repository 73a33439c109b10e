import { corner, hexColour, palette, readableAccent } from '@arena/shared';
import { Box, InputAdornment } from '@mui/material';
import type { ReactElement } from 'react';
import { TextInput, useInput } from 'react-admin';

/** Typed as a brand guide gives it, or picked from the swatch. */
export function AccentInput(): ReactElement {
  const { field } = useInput({ source: 'accent' });
  const chosen = hexColour.safeParse(field.value).data;
  const shown = readableAccent(chosen ?? null);
  const swatch = (
    <InputAdornment position="start">
      <Box
        component="input"
        type="color"
        aria-label="Pick a colour"
        value={chosen ?? palette.accent}
        onChange={({ target }) => field.onChange(target.value.toUpperCase())}
        sx={{
          width: 32,
          height: 28,
          p: 0,
          border: 0,
          borderRadius: `${corner.tag}px`,
          bgcolor: 'transparent',
          cursor: 'pointer',
        }}
      />
    </InputAdornment>
  );
  return (
    <TextInput
      source="accent"
      label="Accent colour"
      placeholder={palette.accent}
      slotProps={{ input: { startAdornment: swatch } }}
      helperText={
        chosen && shown !== chosen.toUpperCase()
          ? `That is too dark to read in the app, so fans will see it lightened to ${shown}.`
          : 'For Home’s buttons and countdown.'
      }
    />
  );
}
