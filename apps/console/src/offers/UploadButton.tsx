import {
  MEDIA_LIMITS,
  MEDIA_RULES,
  MEDIA_TYPES,
  showMegabytes,
  UPLOAD_PATH,
  type MediaKind,
  type StoredMedia,
} from '@arena/shared';
import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { client } from '../frame';

export interface Upload {
  kind: MediaKind;
  start(file: File): void;
  /** Null unless a file is on its way. */
  percent: number | null;
  problem: string | undefined;
  forgetProblem(): void;
}

export function useUpload(kind: MediaKind, onStored: (url: string) => void): Upload {
  const [percent, setPercent] = useState(0);
  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn(file: File) {
      const limit = MEDIA_LIMITS.bytes[kind];
      if (file.size > limit) throw new Error(`That file is too large. The limit is ${showMegabytes(limit)}.`);
      setPercent(0);
      const stored = await client.send<StoredMedia>({
        method: 'POST',
        url: UPLOAD_PATH,
        data: file,
        headers: { 'content-type': 'application/octet-stream' },
        onUploadProgress: ({ progress = 0 }) => setPercent(Math.round(progress * 100)),
      });
      if (stored.kind !== kind) throw new Error(`Use ${MEDIA_RULES[kind]}.`);
      return stored.url;
    },
    onSuccess: (url) => onStored(url),
  });
  return {
    kind,
    start: mutate,
    percent: isPending ? percent : null,
    problem: error?.message,
    forgetProblem: reset,
  };
}

interface UploadButtonProps {
  upload: Upload;
  /** What the file is for, which names the hidden file input. */
  purpose: string;
  children: string;
}

export function UploadButton({ upload, purpose, children }: UploadButtonProps): ReactElement {
  const chooser = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button
        size="small"
        variant="outlined"
        startIcon={<UploadIcon />}
        loading={upload.percent !== null}
        loadingPosition="start"
        onClick={() => chooser.current?.click()}
      >
        {upload.percent === null ? children : `Uploading ${upload.percent}%`}
      </Button>
      <input
        ref={chooser}
        hidden
        type="file"
        aria-label={`${purpose} file`}
        accept={MEDIA_TYPES[upload.kind].join()}
        onChange={({ target }) => {
          if (target.files?.[0]) upload.start(target.files[0]);
          // Otherwise choosing the same file again would do nothing.
          target.value = '';
        }}
      />
    </>
  );
}
