import { HOCKEY_LIMITS, importHockeyFile, previewHockeyFile, type HockeyFile } from '@arena/shared';
import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  Typography,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ChangeEvent, type ReactElement } from 'react';
import { client, encodeFile, useAction } from '../../frame';
import { FilePreview } from './FilePreview';

const SAVE_LABELS = { fixtures: 'Replace all fixtures', table: 'Replace the table' };

async function previewFile(chosen: File): Promise<{ body: { file: string }; found: HockeyFile }> {
  const body = { file: await encodeFile(chosen, HOCKEY_LIMITS.bytes, 'This file is over 1 MB.') };
  return { body, found: await client.call(previewHockeyFile, { body }) };
}

function UploadDialog({ onClose }: { onClose(): void }): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  const save = useAction(importHockeyFile, 'Saved from the file');
  const preview = useMutation({ mutationFn: previewFile, onMutate: () => save.reset() });
  const failure = preview.error ?? save.error;
  const sound = preview.data?.found.problems.length === 0 ? preview.data : undefined;

  function choose({ target }: ChangeEvent<HTMLInputElement>): void {
    const [file] = target.files ?? [];
    if (file) preview.mutate(file);
    // So that the same file can be chosen again, once it has been mended.
    target.value = '';
  }

  return (
    <Dialog open fullWidth maxWidth="md" onClose={onClose}>
      <DialogTitle>Upload fixtures or a table</DialogTitle>
      <DialogContent>
        <Stack gap={2}>
          <Typography color="textSecondary">
            Choose a spreadsheet saved as CSV. Fixtures have the headings Date, Home and Away, and may have
            Time, Home score, Away score and Decided. A table has Rank, Team, Played, Won, Lost and Points.
          </Typography>
          <Stack direction="row" alignItems="center" gap={2}>
            <input hidden ref={input} type="file" accept=".csv,.tsv,.txt" onChange={choose} />
            <Button variant="outlined" loading={preview.isPending} onClick={() => input.current?.click()}>
              Choose a file
            </Button>
            <Typography>{preview.variables?.name}</Typography>
          </Stack>
          {preview.data && <FilePreview found={preview.data.found} />}
        </Stack>
      </DialogContent>
      <DialogActions sx={{ px: 3, py: 2 }}>
        {failure && (
          <Alert severity="error" sx={{ flex: 1 }}>
            {failure.message}
          </Alert>
        )}
        <Button color="inherit" onClick={onClose}>
          Cancel
        </Button>
        {sound && (
          <Button
            variant="contained"
            loading={save.isPending}
            onClick={() => save.mutate({ body: sound.body }, { onSuccess: onClose })}
          >
            {SAVE_LABELS[sound.found.part]}
          </Button>
        )}
      </DialogActions>
    </Dialog>
  );
}

export function UploadFile(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button variant="contained" startIcon={<UploadIcon />} onClick={() => setOpen(true)}>
        Upload a file
      </Button>
      {isOpen && <UploadDialog onClose={() => setOpen(false)} />}
    </>
  );
}
