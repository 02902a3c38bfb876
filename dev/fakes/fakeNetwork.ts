import { ApiError } from '@/services/api/apiError';
import type { SyncApi } from '@/services/sync/syncApi';

export interface SyncRequest {
  kind: 'push' | 'pull';
  /** Delivers the request to the server. */
  send(): Promise<unknown>;
}

/** Decides a request's fate. It resolves with the reply, or rejects. */
export type RequestHandler = (request: SyncRequest) => Promise<unknown>;

export const deliverRequest: RequestHandler = ({ send }) => send();

export const dropRequest: RequestHandler = async () => {
  throw new ApiError('offline', 'The request was dropped');
};

export const dropReply: RequestHandler = async ({ send }) => {
  await send();
  throw new ApiError('offline', 'The reply was dropped');
};

/** Runs `action` after the server has handled the request, and before the reply arrives. */
export function delayReply(action: () => Promise<unknown>): RequestHandler {
  return async ({ send }) => {
    const reply = await send();
    await action();
    return reply;
  };
}

/** Sits between a device and `syncApi`, to count and disturb its requests. */
export function createFakeNetwork(syncApi: SyncApi) {
  const requestKinds: SyncRequest['kind'][] = [];
  const nextHandlers = new Map<SyncRequest['kind'], RequestHandler>();
  let defaultHandler = deliverRequest;

  function handleRequest<Reply>(kind: SyncRequest['kind'], send: () => Promise<Reply>) {
    const handler = nextHandlers.get(kind) ?? defaultHandler;
    nextHandlers.delete(kind);
    requestKinds.push(kind);
    return handler({ kind, send }) as Promise<Reply>;
  }

  const wrappedApi: SyncApi = {
    pushChanges: (token, body) => handleRequest('push', () => syncApi.pushChanges(token, body)),
    pullChanges: (token, cursor) => handleRequest('pull', () => syncApi.pullChanges(token, cursor)),
  };

  return {
    syncApi: wrappedApi,
    requestKinds,
    handleNext: (kind: SyncRequest['kind'], handler: RequestHandler) =>
      void nextHandlers.set(kind, handler),
    /** Also forgets any handler given to `handleNext`. */
    handleAll(handler: RequestHandler): void {
      nextHandlers.clear();
      defaultHandler = handler;
    },
  };
}
