import { LIMITS, showPounds } from '@arena/shared';
import { InputAdornment } from '@mui/material';
import type { ReactElement } from 'react';
import { TypedInput, type TypedInputProps } from './TypedInput';

function toPence(text: string): number | null {
  const amount = /^£?(\d+(?:\.\d{0,2})?|\.\d{1,2})$/.exec(text.trim().replace(/,(?=\d{3})/g, ''))?.[1];
  const pence = Math.round(Number(amount) * 100);
  return pence <= LIMITS.pricePence ? pence : null;
}

/** Typed in pounds, and held in pence. */
export function PoundsInput(props: TypedInputProps): ReactElement {
  return (
    <TypedInput<number>
      {...props}
      toText={(pence) => (pence / 100).toFixed(2)}
      fromText={toPence}
      whyUnusable={`Enter an amount such as 6.50, up to ${showPounds(LIMITS.pricePence)}.`}
      slotProps={{
        htmlInput: { inputMode: 'decimal', autoComplete: 'off' },
        input: { startAdornment: <InputAdornment position="start">£</InputAdornment> },
      }}
    />
  );
}
