import { corner, LIMITS, outletRecords, palette } from '@arena/shared';
import FileIcon from '@mui/icons-material/UploadFileOutlined';
import { Box, MenuItem, Stack, TextField, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useSearchParams } from 'react-router-dom';
import { AddButton, Loaded, NothingHere, Panel, useEndpoint } from '../../frame';
import { StepFooter } from './StepFooter';
import type { Wizard } from './use-menu-import';

const DROP_ZONE = {
  position: 'relative',
  mt: 2,
  p: 4,
  border: `1px dashed ${palette.fieldOutline}`,
  borderRadius: `${corner.control}px`,
  '&:hover, &:focus-within': { borderColor: palette.accent, bgcolor: palette.inset },
};

// The browser's own input covers the zone, so that clicking and dropping both work.
const FileZone = ({ file, onChoose }: { file?: File; onChoose(file: File): void }): ReactElement => (
  <Stack alignItems="center" textAlign="center" gap={0.5} sx={DROP_ZONE}>
    <FileIcon color="primary" fontSize="large" />
    <Typography variant="h3" component="p">
      {file?.name ?? 'Choose a CSV file, or drop it here'}
    </Typography>
    <Typography color="textSecondary">
      A till’s item export, or any spreadsheet with names and prices.
    </Typography>
    <Box
      component="input"
      type="file"
      accept=".csv,.tsv,.txt,text/csv"
      aria-label="Menu file"
      onChange={({ target }) => {
        if (target.files?.[0]) onChoose(target.files[0]);
        target.value = '';
      }}
      sx={{ position: 'absolute', inset: 0, width: 1, height: 1, opacity: 0, cursor: 'pointer' }}
    />
  </Stack>
);

export function FileStep({ wizard }: { wizard: Wizard }): ReactElement {
  const outlets = useEndpoint(outletRecords.list, { query: { perPage: LIMITS.pageSize } });
  const [search, setSearch] = useSearchParams();
  const [file, setFile] = useState<File>();
  const outlet = outlets.data?.data.find(({ id }) => id === search.get('outlet'));
  return (
    <Loaded query={outlets}>
      {({ data }) =>
        data.length === 0 ? (
          <NothingHere title="No outlets yet" action={<AddButton resource="outlets" />}>
            A menu belongs to a bar or a stand, so add that first.
          </NothingHere>
        ) : (
          <>
            <Panel>
              <TextField
                select
                fullWidth
                label="Outlet"
                value={outlet?.id ?? ''}
                onChange={({ target }) => setSearch({ outlet: target.value }, { replace: true })}
              >
                {data.map(({ id, name, venueName }) => (
                  <MenuItem key={id} value={id}>
                    {name}, {venueName}
                  </MenuItem>
                ))}
              </TextField>
              <FileZone file={file} onChoose={setFile} />
            </Panel>
            <StepFooter
              wizard={wizard}
              label="Read the file"
              blockedBy={!outlet ? 'Choose an outlet.' : !file && 'Choose a file.'}
              onNext={() => wizard.open(outlet!, file!)}
            />
          </>
        )
      }
    </Loaded>
  );
}
