import type { z } from 'zod';

/**
 * Who may call an endpoint:
 * - `anyone`: no credentials are read
 * - `guest_or_account`: no sign-in is needed, but one that is sent must be valid
 * - `account`: any signed-in user
 * - `order`: the account that placed `:orderId`, or the holder of its guest token
 * - `staff`: staff of `:cafeId`, or an administrator
 * - `admin`: an administrator
 */
export type Access = 'anyone' | 'guest_or_account' | 'account' | 'order' | 'staff' | 'admin';

/** A request or reply that is not JSON: a picture, a stream, a page or a file. */
export interface Media {
  contentType: string;
}

export interface Endpoint {
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Takes a file as the whole request body, in place of `body`. */
  upload?: { maxBytes: number };
  response: z.ZodType | Media;
}

type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} /api/${string}`;

/** Keyed by method and path, so that a client needs only the table's type and none of its code. */
export type EndpointTable = Record<Route, Endpoint>;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type Params<Path> = Record<ParamNames<Path>, string>;

export type HasParams<Path> = [ParamNames<Path>] extends [never] ? false : true;
