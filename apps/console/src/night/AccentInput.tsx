import { hexColour, palette, readableAccent } from '@arena/shared';
import type { ReactElement } from 'react';
import { useInput } from 'react-admin';
import { ColourInput } from '../frame';

export function AccentInput(): ReactElement {
  const { field } = useInput({ source: 'accent' });
  const chosen = hexColour.safeParse(field.value).data;
  const shown = readableAccent(chosen ?? null);
  return (
    <ColourInput
      source="accent"
      label="Accent colour"
      placeholder={palette.accent}
      helperText={
        chosen && shown !== chosen.toUpperCase()
          ? `That is too dark to read in the app, so fans will see it lightened to ${shown}.`
          : 'For Home’s buttons and countdown.'
      }
    />
  );
}
