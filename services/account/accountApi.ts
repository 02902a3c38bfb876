import type { ApiClient } from '../api/apiClient';
import type { ApiSchemas } from '../api/apiTypes';

export type ServerSession = ApiSchemas['Session'];
export type Credentials = ApiSchemas['SignInRequest'];

/** Each call rejects with an `ApiError`. */
export interface AccountApi {
  signUp(credentials: Credentials): Promise<ServerSession>;
  signIn(credentials: Credentials): Promise<ServerSession>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(request: ApiSchemas['PasswordResetConfirmation']): Promise<ServerSession>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}

export function createAccountApi(api: ApiClient): AccountApi {
  return {
    signUp: (body) => api.request('post', '/auth/sign-up', { body, replyField: 'token' }),
    signIn: (body) => api.request('post', '/auth/sign-in', { body, replyField: 'token' }),
    requestPasswordReset: (email) =>
      api.request('post', '/auth/password-reset/request', { body: { email }, replyField: null }),
    confirmPasswordReset: (body) =>
      api.request('post', '/auth/password-reset/confirm', { body, replyField: 'token' }),
    signOut: (token) => api.request('post', '/auth/sign-out', { token, replyField: null }),
    deleteAccount: (token) => api.request('delete', '/account', { token, replyField: null }),
  };
}
