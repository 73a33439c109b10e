import { MEDIA_RULES, mediaAddress, type MediaKind } from '@arena/shared';
import { Button, FormHelperText, Stack, TextField, Typography } from '@mui/material';
import { useState, type DragEvent, type ReactElement } from 'react';
import { useInput } from 'react-admin';
import { MediaView } from './MediaView';
import { UploadButton, useUpload } from './UploadButton';

interface MediaInputProps {
  source: string;
  label: string;
  kind?: MediaKind;
  helperText?: string;
}

/** Holds a media address: a file that is chosen or dropped here, or an address elsewhere. */
export function MediaInput({ source, label, kind = 'image', helperText }: MediaInputProps): ReactElement {
  const { id, field, fieldState } = useInput({ source });
  const address: string = field.value;
  const [wantsAddress, setWantsAddress] = useState(false);
  const upload = useUpload(kind, (url) => {
    setWantsAddress(false);
    field.onChange(url);
  });
  const isUpload = address.startsWith('/media/');
  const showsAddress = !isUpload && (wantsAddress || address !== '');
  const problem = upload.problem ?? fieldState.error?.message;

  function change(next: string): void {
    upload.forgetProblem();
    setWantsAddress(true);
    field.onChange(next || null);
  }

  function takeDropped(drop: DragEvent): void {
    if (!drop.dataTransfer.files[0]) return;
    drop.preventDefault();
    upload.start(drop.dataTransfer.files[0]);
  }

  return (
    <Stack
      role="group"
      aria-labelledby={id}
      direction="row"
      flexWrap="wrap"
      alignItems="flex-start"
      gap={2}
      my={1}
      onDragOver={(drag) => drag.preventDefault()}
      onDrop={takeDropped}
    >
      <MediaView
        address={mediaAddress.safeParse(address).data ?? null}
        kind={kind}
        width={kind === 'video' ? 280 : 176}
      />
      <Stack flex="1 1 240px" gap={0.5} minWidth={0}>
        <Typography id={id} fontWeight={600}>
          {label}
        </Typography>
        <Stack direction="row" flexWrap="wrap" gap={1}>
          <UploadButton upload={upload} purpose={label}>
            {address ? 'Replace' : 'Upload'}
          </UploadButton>
          {!showsAddress && (
            <Button size="small" color="inherit" onClick={() => change('')}>
              {isUpload ? 'Remove' : 'Use an address'}
            </Button>
          )}
        </Stack>
        {showsAddress && (
          <TextField
            type="url"
            label={`${label} address`}
            placeholder="https://"
            value={address}
            inputRef={field.ref}
            error={fieldState.invalid}
            onChange={({ target }) => change(target.value)}
          />
        )}
        <FormHelperText error={Boolean(problem)} role={problem && 'alert'}>
          {problem ?? `${helperText ?? ''} ${MEDIA_RULES[kind]}.`}
        </FormHelperText>
      </Stack>
    </Stack>
  );
}
