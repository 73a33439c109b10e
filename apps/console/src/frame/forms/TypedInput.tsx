import { TextField, type TextFieldProps } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useInput } from 'react-admin';

export interface TypedInputProps extends Pick<TextFieldProps, 'sx'> {
  source: string;
  label: string;
  helperText?: string;
  disabled?: boolean;
}

interface Conversion<T> extends TypedInputProps, Pick<TextFieldProps, 'type' | 'slotProps'> {
  toText(value: T): string;
  /** Null when the text cannot be used. */
  fromText(text: string): T | null;
  whyUnusable: string;
}

/** Text that stands for another value. Unusable text goes into the form as an object, which no schema accepts. */
export function TypedInput<T>({
  source,
  toText,
  fromText,
  whyUnusable,
  helperText,
  ...look
}: Conversion<T>): ReactElement {
  const { id, field, fieldState } = useInput({ source });
  const [typing, setTyping] = useState<string>();
  const unusable: string | undefined = field.value?.unusable;
  const saved = field.value === '' ? '' : (unusable ?? toText(field.value));
  const showsUnusable = unusable !== undefined && (typing === undefined || fieldState.invalid);
  const problem = showsUnusable ? whyUnusable : fieldState.error?.message;
  return (
    <TextField
      {...look}
      id={id}
      name={field.name}
      inputRef={field.ref}
      value={typing ?? saved}
      error={Boolean(problem)}
      helperText={problem ?? helperText ?? ' '}
      onChange={({ target: { value: text } }) => {
        setTyping(text);
        field.onChange(text.trim() === '' ? null : (fromText(text) ?? { unusable: text }));
      }}
      onBlur={() => {
        setTyping(undefined);
        field.onBlur();
      }}
    />
  );
}
