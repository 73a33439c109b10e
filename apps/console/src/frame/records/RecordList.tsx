import { LIMITS } from '@arena/shared';
import OpenIcon from '@mui/icons-material/ChevronRight';
import SearchIcon from '@mui/icons-material/SearchOutlined';
import { Card, IconButton, InputAdornment, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  DataTable,
  FilterForm,
  ListBase,
  Pagination,
  TextInput,
  useGetRecordRepresentation,
  useListContext,
  type RaRecord,
  type SortPayload,
} from 'react-admin';
import { Link } from 'react-router-dom';
import { Loaded } from '../parts/Loaded';
import { NothingHere } from '../parts/NothingHere';
import { Page } from '../parts/Page';
import { Section } from '../parts/Panel';
import { SERVER_ORDER } from '../server/data-provider';
import { AddButton, useReturnHere } from './links';
import { capitalised, useConsoleResource } from './use-resource';

interface RowsProps {
  /** `DataTable.Col`s. */
  children: ReactNode;
  /** The search box's label, or false for none. */
  search?: string | false;
  /** Inputs with `alwaysOn`, named after the contract's filters. */
  filters?: ReactElement[];
  /** What to do when there are none yet. */
  empty?: string;
  emptyTitle?: string;
  /** Where a row leads, when that is not its own page. */
  rowLink?: false | ((record: RaRecord) => string | false);
}

interface ListProps extends RowsProps {
  title?: string;
  hint?: ReactNode;
  /** Always applied. */
  filter?: object;
  filterDefaultValues?: object;
  sort?: SortPayload;
  perPage?: number;
  /** For a live list. */
  everyMs?: number;
  /** Keeps its search apart from another page's that lists the same resource. */
  storeKey?: string;
  /** Beside the Add button. */
  actions?: ReactNode;
  /** What a new record starts with, or false for no Add button. The default is the filters in force. */
  prefill?: object | false;
}

const MAGNIFIER = (
  <InputAdornment position="start">
    <SearchIcon fontSize="small" />
  </InputAdornment>
);

function Rows({ children, search, filters = [], empty, emptyTitle, rowLink }: RowsProps): ReactElement {
  const { name, plural, form, detail } = useConsoleResource();
  const { data, error, refetch, total = 0, perPage, filterValues } = useListContext();
  const nameOf = useGetRecordRepresentation(name);
  const returnHere = useReturnHere();
  const linkOf =
    rowLink ?? (Boolean(form ?? detail) && ((row: RaRecord) => `/${name}/${row.id}?${returnHere}`));
  const searchBox = search && (
    <TextInput
      key="q"
      source="q"
      label={search}
      alwaysOn
      type="search"
      sx={{ width: 300 }}
      slotProps={{ input: { startAdornment: MAGNIFIER } }}
    />
  );
  const inputs = searchBox ? [searchBox, ...filters] : filters;

  function openButton(row: RaRecord): ReactNode {
    const to = linkOf && linkOf(row);
    return (
      to && (
        <IconButton
          component={Link}
          to={to}
          size="small"
          aria-label={`Open ${nameOf(row)}`}
          onClick={(click) => click.stopPropagation()}
        >
          <OpenIcon fontSize="small" />
        </IconButton>
      )
    );
  }

  const nothing =
    Object.keys(filterValues).length > 0 ? (
      <NothingHere icon={SearchIcon} title={`No ${plural} match`}>
        Check the spelling, or clear a filter.
      </NothingHere>
    ) : (
      <NothingHere title={emptyTitle ?? `No ${plural} yet`}>{empty}</NothingHere>
    );

  return (
    <Stack gap={1.5}>
      {inputs.length > 0 && <FilterForm filters={inputs} />}
      <Loaded query={{ data, error: error ?? null, refetch }}>
        {(rows) =>
          rows.length === 0 ? (
            nothing
          ) : (
            <Card tabIndex={0} sx={{ overflowX: 'auto', '& table': { minWidth: { xs: 760, md: 0 } } }}>
              <DataTable
                bulkActionButtons={false}
                hover={Boolean(linkOf)}
                rowClick={linkOf && ((_id, _resource, row) => linkOf(row))}
              >
                {children}
                {linkOf && (
                  <DataTable.Col
                    label={<span style={{ opacity: 0 }}>Open</span>}
                    align="right"
                    sx={{ width: 48 }}
                    render={openButton}
                  />
                )}
              </DataTable>
            </Card>
          )
        }
      </Loaded>
      {total > perPage && <Pagination rowsPerPageOptions={[]} />}
      {total >= LIMITS.listLength && (
        <Typography color="textSecondary">
          The list stops at {total.toLocaleString('en-GB')}. Search or filter to find the rest.
        </Typography>
      )}
    </Stack>
  );
}

function ListActions({ actions, prefill, filter, quiet }: ListProps & { quiet?: boolean }): ReactElement {
  const { form } = useConsoleResource();
  const { q, ...chosen } = useListContext().filterValues;
  return (
    <>
      {actions}
      {form && prefill !== false && (
        <AddButton prefill={prefill ?? { ...chosen, ...filter }} variant={quiet ? 'outlined' : 'contained'} />
      )}
    </>
  );
}

const listSettings = ({
  filter,
  filterDefaultValues,
  sort = SERVER_ORDER,
  perPage = 25,
  everyMs,
}: ListProps): object => ({
  filter,
  filterDefaultValues,
  sort,
  perPage,
  debounce: 250,
  // A search in the address would leave fans' emails in the history, and a late one would undo opening a row.
  disableSyncWithLocation: true,
  // `Loaded` shows the failure in place.
  queryOptions: { onError: () => undefined, refetchInterval: everyMs },
});

/** A resource's list page. */
export function RecordList(props: ListProps): ReactElement {
  const { name, plural } = useConsoleResource();
  return (
    <ListBase storeKey={props.storeKey ?? `${name}.list`} {...listSettings(props)}>
      <Page
        title={props.title ?? capitalised(plural)}
        subtitle={props.hint}
        actions={<ListActions {...props} />}
      >
        <Rows search="Search" {...props} />
      </Page>
    </ListBase>
  );
}

/** A list inside another page: an event's offers. */
export function RecordTable({ resource, ...props }: ListProps & { resource: string }): ReactElement {
  const { plural } = useConsoleResource(resource);
  return (
    <ListBase resource={resource} storeKey={false} {...listSettings(props)}>
      <Section
        title={props.title ?? capitalised(plural)}
        hint={props.hint}
        actions={<ListActions {...props} quiet />}
      >
        <Rows {...props} />
      </Section>
    </ListBase>
  );
}
