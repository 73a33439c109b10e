import { ALLERGEN_NAMES, allergenSchema, showAllergens, type Allergen } from '@arena/shared';
import { Box, Checkbox, FormControl, FormControlLabel, FormHelperText, FormLabel } from '@mui/material';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

/** Ticking nothing means "not stated". "None" has to be said on purpose. */
export function AllergensInput(): ReactElement {
  const { field } = useController({ name: 'allergens' });
  const chosen: Allergen[] | null = field.value ?? null;

  function tick(allergen: Allergen, isOn: boolean): void {
    const next = allergenSchema.options.filter((one) => (one === allergen ? isOn : chosen?.includes(one)));
    field.onChange(next.length > 0 ? next : null);
  }

  return (
    <FormControl component="fieldset" fullWidth sx={{ mb: 2 }}>
      <FormLabel component="legend">Allergens</FormLabel>
      <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(150px, 1fr))' }}>
        {allergenSchema.options.map((allergen) => (
          <FormControlLabel
            key={allergen}
            label={ALLERGEN_NAMES[allergen]}
            checked={chosen?.includes(allergen) ?? false}
            onChange={(_, isOn) => tick(allergen, isOn)}
            control={<Checkbox />}
          />
        ))}
        <FormControlLabel
          label="None of these"
          checked={chosen?.length === 0}
          onChange={(_, isOn) => field.onChange(isOn ? [] : null)}
          control={<Checkbox />}
        />
      </Box>
      <FormHelperText sx={{ mx: 0 }}>Fans will read: {showAllergens(chosen)}</FormHelperText>
    </FormControl>
  );
}
