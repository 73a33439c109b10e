import { CHOICE_LIMITS } from '@arena/shared';
import RemoveIcon from '@mui/icons-material/Close';
import { Button, FormHelperText, IconButton, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

type Draft = { options: (string | null)[] | null };

export const BLANK_OPTIONS = Array<string>(CHOICE_LIMITS.fewest).fill('');

export const useOptions = (): (string | null)[] =>
  useWatch<Draft, 'options'>({ name: 'options' }) ?? BLANK_OPTIONS;

/** The `options` of a competition's question or of a poll. */
export function OptionsInput(): ReactElement {
  const options = useOptions();
  const { setValue } = useFormContext<Draft>();
  const { errors, isSubmitted } = useFormState<Draft>();
  const change = (next: Draft['options']): void =>
    setValue('options', next, { shouldDirty: true, shouldValidate: isSubmitted });
  return (
    <Stack gap={0.5} mb={2}>
      {options.map((_, index) => (
        <Stack key={index} direction="row" alignItems="flex-start" gap={1}>
          <TextInput source={`options.${index}`} label={`Option ${index + 1}`} helperText={false} />
          <IconButton
            sx={{ mt: 1.25 }}
            aria-label={`Remove option ${index + 1}`}
            disabled={options.length <= CHOICE_LIMITS.fewest}
            onClick={() => change(options.toSpliced(index, 1))}
          >
            <RemoveIcon fontSize="small" />
          </IconButton>
        </Stack>
      ))}
      <Stack direction="row" alignItems="center" gap={2} mt={0.5}>
        <Button
          size="small"
          disabled={options.length >= CHOICE_LIMITS.most}
          onClick={() => change([...options, ''])}
        >
          Add an option
        </Button>
        <FormHelperText error>{errors.options?.message}</FormHelperText>
      </Stack>
    </Stack>
  );
}
