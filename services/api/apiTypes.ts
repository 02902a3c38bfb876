import type { components, paths } from './schema.generated';

export type ApiSchemas = components['schemas'];

export type ApiMethod = 'get' | 'post' | 'delete';

export type ApiPath<Method extends ApiMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

export type ApiOperation<
  Method extends ApiMethod,
  Path extends ApiPath<Method>,
> = paths[Path][Method];

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

export type ApiReply<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : void;

type ApiParameters<Operation, Location extends string> = Operation extends {
  parameters: Partial<Record<Location, infer Values>>;
}
  ? Values
  : never;

export type ApiRequest<Operation> = {
  /**
   * A field that the reply always has, or null where the reply is 204. It tells the server's reply
   * from that of a Wi-Fi login page.
   */
  replyField: ApiReply<Operation> extends void ? null : keyof ApiReply<Operation>;
  query?: ApiParameters<Operation, 'query'>;
  headers?: ApiParameters<Operation, 'header'>;
  /** Sent in place of the stored token, by work that belongs to one session. */
  token?: string;
} & (Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: undefined });
