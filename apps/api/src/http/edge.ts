import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import {
  DONE,
  refusalSchema,
  type Access,
  type Endpoint,
  type ListQuery,
  type ParsedInput,
  type Reply,
  type StaffRecords,
} from '@arena/shared';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { SignedIn } from '../services/accounts/sessions';
import type { Arena } from '../services/arena';
import type { RecordKeeper } from '../services/records/record-keeper';
import { replyEncoder } from './encode-reply';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route must say, or the server will not start. */
    access?: Access;
    urgent?: boolean;
    endpoint?: Endpoint;
  }
  interface FastifyRequest {
    /** Null on public routes. */
    actor: SignedIn | null;
  }
}

type Call<E extends Endpoint> = ParsedInput<E> & { actor: E['access'] extends 'public' ? null : SignedIn };
type Handler<E extends Endpoint> = (call: Call<E>) => Promise<Reply<E>>;

/** What a routes file is handed. */
export interface Edge {
  arena: Arena;
  /** For pages, uploads and downloads. Such a route sets `config.access` itself. */
  app: FastifyInstance;
  serve<E extends Endpoint>(endpoint: E, handle: Handler<E>): void;
  /** For a public answer from a `briefCache`: each value is encoded and compressed once, and has an ETag. */
  serveShared<E extends Endpoint & { access: 'public' }>(endpoint: E, handle: Handler<E>): void;
  serveRecords<
    R extends Pick<StaffRecords, 'name'> &
      Record<'input' | 'record', z.ZodObject> &
      Record<RecordCall, Endpoint>,
  >(
    records: R,
    keeper: RecordKeeper<z.output<R['input']>, z.output<R['record']>>,
  ): void;
}

type RecordCall = 'list' | 'read' | 'create' | 'update' | 'remove';

interface Packed {
  plain: Buffer;
  gzipped: Buffer;
  etag: string;
}

const packedValues = new WeakMap<object, Packed>();

function sendShared(
  request: FastifyRequest,
  reply: FastifyReply,
  schema: z.ZodType,
  value: object,
): FastifyReply {
  let packed = packedValues.get(value);
  if (!packed) {
    const plain = Buffer.from(replyEncoder(schema)(value));
    packed = {
      plain,
      gzipped: gzipSync(plain),
      etag: `W/"${createHash('sha1').update(plain).digest('base64url')}"`,
    };
    packedValues.set(value, packed);
  }
  reply.headers({ etag: packed.etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
  if (request.headers['if-none-match'] === packed.etag) return reply.code(304).send();
  reply.type('application/json; charset=utf-8');
  if (!request.headers['accept-encoding']?.includes('gzip')) return reply.send(packed.plain);
  return reply.header('content-encoding', 'gzip').send(packed.gzipped);
}

export function createEdge(app: FastifyInstance, arena: Arena): Edge {
  function route<E extends Endpoint>(endpoint: E, handle: Handler<E>, shared: boolean): void {
    const { method, path, summary, access, urgent, params, query, body, response } = endpoint;
    const answer = ({ params, query, body, actor }: FastifyRequest): Promise<Reply<E>> =>
      handle({ params, query, body, actor } as unknown as Call<E>);
    app.route({
      method,
      url: path,
      bodyLimit: endpoint.bodyBytes,
      config: { access, urgent, endpoint, ...(shared && { compress: false }) },
      schema: {
        summary,
        tags: [access],
        security: access === 'public' ? [] : [{ session: [] }],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { 200: response, default: refusalSchema },
      },
      handler: shared
        ? async (request, reply) => sendShared(request, reply, response, (await answer(request)) as object)
        : answer,
    });
  }

  return {
    arena,
    app,
    serve: (endpoint, handle) => route(endpoint, handle, false),
    serveShared: (endpoint, handle) => route(endpoint, handle, true),
    serveRecords(records, keeper) {
      type RecordInput = Parameters<typeof keeper.update>[3];
      interface AnyCall {
        actor: SignedIn;
        params: { id: string };
        query: ListQuery;
        body: RecordInput;
      }
      const handlers: Record<RecordCall, (call: AnyCall) => Promise<unknown>> = {
        list: ({ query }) => keeper.list(arena, query),
        read: ({ params }) => keeper.read(arena, params.id),
        create: ({ actor, body }) => keeper.create(arena, actor, body),
        update: ({ actor, params, body }) => keeper.update(arena, actor, params.id, body),
        remove: ({ actor, params }) => keeper.remove(arena, actor, params.id).then(() => DONE),
      };
      for (const [name, handle] of Object.entries(handlers)) {
        route<Endpoint>(records[name as RecordCall], handle as Handler<Endpoint>, false);
      }
    },
  };
}
