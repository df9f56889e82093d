import type {
  PasswordReset,
  ResetRequest,
  SignInOptions,
} from '@sailtrack/core/api/accounts';
import {api} from './api';

export const {
  useSignInOptionsQuery,
  useAskForResetMutation,
  useResetPasswordMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    /** Takes the server's address, so that one server's answer is never shown for another. */
    signInOptions: build.query<SignInOptions, string>({
      query: () => '/auth/options',
    }),
    askForReset: build.mutation<null, ResetRequest>({
      query: body => ({method: 'POST', url: '/auth/forgot-password', body}),
    }),
    resetPassword: build.mutation<null, PasswordReset>({
      query: body => ({method: 'POST', url: '/auth/reset-password', body}),
    }),
  }),
});
