import { Box, Button } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RecordContextProvider, useGetRecordRepresentation, useNotify, type RaRecord } from 'react-admin';
import { Link, Navigate, useParams } from 'react-router-dom';
import { CallForm } from '../forms/CallForm';
import { ConfirmButton } from '../parts/ConfirmButton';
import { Loaded } from '../parts/Loaded';
import { Page } from '../parts/Page';
import { queryClient, refreshScreen } from '../server/client';
import { dataProvider } from '../server/data-provider';
import { useWayBack } from './links';
import { capitalised, useConsoleResource } from './use-resource';

interface RecordFormProps {
  /** `Panel`s of inputs. `useRecordContext()` is undefined in them while creating. */
  children: ReactNode;
  defaultValues?: object;
  /** Stay on the record's own page after saving, for one that has more on it than its form. */
  stay?: boolean;
  /** The sentence in the delete dialog, or false for no Delete button. */
  deleteWarning?: string | false;
  /** Changes the values just before they are sent. */
  transform?(values: object): object;
  /** These three show only for a saved record, which they read with `useRecordContext()`. */
  subtitle?: ReactNode;
  actions?: ReactNode;
  /** Places the form among other things, such as tabs or a preview. */
  around?(form: ReactElement, record: RaRecord): ReactNode;
}

function Fields({ record, ...props }: RecordFormProps & { record?: RaRecord }): ReactElement {
  const { name, noun, records } = useConsoleResource();
  const nameOf = useGetRecordRepresentation(name);
  const back = useWayBack();
  const [leavingTo, leave] = useState<string>();
  const notify = useNotify();

  function finish(outcome: string, nextPage: string | undefined): void {
    notify(`${capitalised(noun)} ${outcome}`, { type: 'success' });
    if (!nextPage) return void refreshScreen();
    void queryClient.invalidateQueries({ refetchType: 'none' });
    leave(nextPage);
  }

  async function save(values: object): Promise<void> {
    const data = props.transform?.(values) ?? values;
    const { data: saved } = await (record
      ? dataProvider.update(name, {
          id: record.id,
          data: { ...data, version: record.version },
          previousData: record,
        })
      : dataProvider.create(name, { data }));
    finish(record ? 'saved' : 'added', !props.stay ? back.to : record ? undefined : `/${name}/${saved.id}`);
  }

  // The form goes first, or it would ask about changes that have just been saved.
  if (leavingTo) return <Navigate to={leavingTo} />;
  return (
    <Box maxWidth={880}>
      <CallForm
        fillsPage
        schema={records.input!}
        record={record}
        defaultValues={props.defaultValues}
        submitLabel="Save"
        onSubmit={save}
        extraActions={
          <>
            <Button color="inherit" component={Link} to={back.to} sx={{ mr: 'auto' }}>
              Cancel
            </Button>
            {record && props.deleteWarning !== false && (
              <ConfirmButton
                label="Delete"
                question={`Delete ${nameOf(record)}?`}
                onConfirm={() =>
                  dataProvider.delete(name, { id: record.id }).then(() => finish('deleted', back.to))
                }
              >
                {props.deleteWarning ?? 'This cannot be undone.'}
              </ConfirmButton>
            )}
          </>
        }
      >
        {props.children}
      </CallForm>
    </Box>
  );
}

function SavedRecord({ id, ...props }: RecordFormProps & { id: string }): ReactElement {
  const { name } = useConsoleResource();
  const nameOf = useGetRecordRepresentation(name);
  const back = useWayBack();
  // Never from a cache: a fresher copy arriving later would wipe what had been typed.
  const query = useQuery({
    queryKey: [name, 'editing', id],
    queryFn: async () => (await dataProvider.getOne<RaRecord>(name, { id })).data,
    gcTime: 0,
    refetchOnReconnect: false,
  });
  return (
    <Loaded query={query}>
      {(record) => {
        const form = <Fields key={record.version} {...props} record={record} />;
        return (
          <RecordContextProvider value={record}>
            <Page
              title={String(nameOf(record))}
              subtitle={props.subtitle}
              back={back}
              actions={props.actions}
            >
              {props.around?.(form, record) ?? form}
            </Page>
          </RecordContextProvider>
        );
      }}
    </Loaded>
  );
}

/** The page that adds a record, and the page that edits one. */
export function RecordForm(props: RecordFormProps): ReactElement {
  const { id } = useParams();
  const { noun } = useConsoleResource();
  const back = useWayBack();
  if (id) return <SavedRecord key={id} id={id} {...props} />;
  return (
    <Page title={`New ${noun}`} back={back}>
      <Fields {...props} />
    </Page>
  );
}
