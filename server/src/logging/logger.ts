import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

interface ErrorDescription {
  name: string;
  code?: unknown;
  frames?: string[];
  cause?: ErrorDescription;
}

/** Omits `message`: database and SMTP errors quote query parameters and recipients in it. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { name: typeof error };
  return {
    name: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+$/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Logs no header, query string or body, because they carry credentials. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, path }: Request) => ({ id, method, path }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      // handleError logs the cause of each failure.
      err: () => undefined,
    },
  });
}
