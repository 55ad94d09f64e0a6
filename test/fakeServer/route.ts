import type {z} from 'zod';
import type {ApiError} from '../../src/api/generated';
import type {Account, Tables} from './Tables';

export interface RouteRequest {
  tables: Tables;
  /** The `:id` segment of the path. */
  id: string;
  query: Record<string, unknown>;
  body: unknown;
}

interface RouteBase {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** May contain one `:id` segment. */
  path: string;
  /** By default 200, or 204 when the handler returns nothing. */
  status?: number;
}

/** A handler returns the response body or throws a `Refusal`. */
export type Route = RouteBase &
  (
    | {handlePublic(request: RouteRequest): unknown}
    | {handle(request: RouteRequest, account: Account): unknown}
  );

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ApiError,
  ) {
    super(body.message);
  }
}

export const PAGE_SIZE = 20;

/** Pages `rows` with their offset as the cursor. */
export function getPage<Row>(
  rows: Row[],
  query: RouteRequest['query'],
): {rows: Row[]; nextCursor?: string} {
  const start = Number(query.cursor ?? 0);
  const end = start + Number(query.limit ?? PAGE_SIZE);
  return {
    rows: rows.slice(start, end),
    nextCursor: end < rows.length ? String(end) : undefined,
  };
}

export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    const field = result.error.issues[0]?.path.join('.');
    const message = `${field} is invalid`;
    throw new Refusal(400, {code: 'invalid_request', message, field});
  }
  return result.data;
}
