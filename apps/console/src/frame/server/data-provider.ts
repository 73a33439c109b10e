import { LIMITS } from '@arena/shared';
import type { DataProvider, GetListParams, Identifier, SortPayload } from 'react-admin';
import { client } from './client';

/** A field that the server cannot sort by gives its own default order. */
export const SERVER_ORDER: SortPayload = { field: 'id', order: 'ASC' };

const address = (resource: string, id?: Identifier): string =>
  `/api/staff/${resource}${id === undefined ? '' : `/${encodeURIComponent(id)}`}`;

// Each method's caller chooses the record type.
const send = async (method: string, url: string, data?: unknown): Promise<{ data: never }> => ({
  data: await client.send<never>({ method, url, data }),
});

const list = (resource: string, params: object): Promise<{ data: never[]; total: number }> =>
  client.send({ url: address(resource), params });

const toQuery = ({ pagination, sort, filter }: GetListParams): object => ({
  ...pagination,
  sort: sort?.field,
  order: sort?.order,
  ...Object.fromEntries(Object.entries(filter ?? {}).filter(([, value]) => value !== '')),
});

const oneAtATime = (): Promise<never> => Promise.reject(new Error('Records are changed one at a time.'));

export const dataProvider: DataProvider = {
  getList: (resource, params) => list(resource, toQuery(params)),
  getMany: (resource, { ids }) => list(resource, { ids: ids.join(','), perPage: LIMITS.pageSize }),
  getManyReference: (resource, params) => list(resource, { ...toQuery(params), [params.target]: params.id }),
  getOne: (resource, { id }) => send('GET', address(resource, id)),
  create: (resource, { data }) => send('POST', address(resource), data),
  update: (resource, { id, data }) => send('PUT', address(resource, id), data),
  delete: (resource, { id }) => send('DELETE', address(resource, id)),
  updateMany: oneAtATime,
  deleteMany: oneAtATime,
};
