import { corner, hexColour } from '@arena/shared';
import { Box, InputAdornment } from '@mui/material';
import type { ReactElement } from 'react';
import { TextInput, useInput, type TextInputProps } from 'react-admin';

/** Typed as a brand guide gives it, or picked from the swatch, which shows `placeholder` until then. */
export function ColourInput(props: TextInputProps & { placeholder: string }): ReactElement {
  const { field } = useInput({ source: props.source });
  const swatch = (
    <InputAdornment position="start">
      <Box
        component="input"
        type="color"
        aria-label="Pick from a palette"
        value={hexColour.safeParse(field.value).data ?? props.placeholder}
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
  return <TextInput {...props} slotProps={{ input: { startAdornment: swatch } }} />;
}
