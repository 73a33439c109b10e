import { DRAW_LIMITS, type PrizeInput } from '@arena/shared';
import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { NumberInput, RadioButtonGroupInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { choicesFrom, FieldRow, Panel, PoundsInput, VenueTimeInput } from '../../frame';

const KINDS = choicesFrom({
  none: 'No prize',
  credit: 'Food and drink credit',
  described: 'Something to claim',
});

/** Locks the inputs inside it, whose values are still sent. */
export const Fixed = ({ when, children }: { when: boolean; children: ReactNode }): ReactElement => (
  <Box
    component="fieldset"
    disabled={when}
    sx={{ border: 0, m: 0, p: 0, minWidth: 0, ...(when && { opacity: 0.7, pointerEvents: 'none' }) }}
  >
    {children}
  </Box>
);

interface Props {
  frozen: boolean;
  /** The kinds of prize on offer, when that is not all of them. */
  kinds?: PrizeInput['prizeKind'][];
  /** The contest's own rule for qualifying. */
  children?: ReactNode;
}

/** The inputs for `prizeFields`. */
export function PrizeInputs({ frozen, kinds, children }: Props): ReactElement {
  const choices = KINDS.filter(({ id }) => kinds?.some((kind) => kind === id) ?? true);
  const kind = useWatch<PrizeInput, 'prizeKind'>({ name: 'prizeKind' });
  return (
    <Panel title="Prize" hint="The first entry fixes the prize, the terms and the times.">
      <Fixed when={frozen}>
        <RadioButtonGroupInput
          source="prizeKind"
          label="Kind of prize"
          choices={choices}
          helperText={false}
        />
        {kind !== 'none' && (
          <FieldRow>
            {kind === 'credit' ? (
              <PoundsInput source="prizeCreditPence" label="Credit for each winner" />
            ) : (
              <TextInput
                source="prizeDescription"
                label="Prize for each winner"
                placeholder="A signed shirt"
              />
            )}
            <NumberInput source="winnersCount" label="Number of winners" />
            <VenueTimeInput
              source="chosenDrawsAt"
              label="Drawn at"
              helperText={`Empty means ${DRAW_LIMITS.minutesAfterClosing} minutes after closing.`}
            />
          </FieldRow>
        )}
        {kind === 'described' && (
          <TextInput
            source="howToClaim"
            label="How to claim"
            helperText="Where to show the claim code, and by when. After that you may redraw."
          />
        )}
        {children}
        {kind !== 'none' && (
          <>
            <TextInput source="promoter" label="Promoter's name and address" />
            <TextInput
              source="terms"
              label="Extra terms"
              multiline
              minRows={2}
              helperText="Such as an age limit. Free entry, the times, the draw and that Apple is not a sponsor are already covered."
            />
          </>
        )}
      </Fixed>
    </Panel>
  );
}
