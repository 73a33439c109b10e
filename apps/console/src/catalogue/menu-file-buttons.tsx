import { exportMenu } from '@arena/shared';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { Link } from 'react-router-dom';
import { saveFile, useAction } from '../frame';

export const ImportLink = ({ outletId }: { outletId?: string }): ReactElement => (
  <Button
    component={Link}
    to={outletId ? `/menu-import?outlet=${outletId}` : '/menu-import'}
    variant="outlined"
    startIcon={<UploadIcon />}
  >
    Import
  </Button>
);

export function ExportButton({ outletId }: { outletId: string }): ReactElement {
  const write = useAction(exportMenu);
  const notify = useNotify();
  const download = (): void =>
    write.mutate(
      { params: { id: outletId } },
      {
        onSuccess: ({ csv, fileName }) => saveFile(csv, fileName),
        onError: ({ message }) => notify(message, { type: 'error' }),
      },
    );
  return (
    <Button variant="outlined" startIcon={<DownloadIcon />} loading={write.isPending} onClick={download}>
      Export
    </Button>
  );
}
