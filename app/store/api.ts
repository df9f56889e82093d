import {
  type BaseQueryFn,
  buildCreateApi,
  coreModule,
} from '@reduxjs/toolkit/query/react';
import {type Call, type Failure, failureOf, request} from '../client';
import {queryHooks} from './queryHooks';
import {requestOrRecall} from './replies';
import {selectAccount} from './session';

/** For an endpoint whose reply the phone keeps, to answer with when the server is out of reach. */
export const KEPT = {extraOptions: {offline: true}, keepUnusedDataFor: 60};

const baseQuery: BaseQueryFn<
  string | Call,
  unknown,
  Failure,
  {offline?: boolean}
> = async (args, {getState}, options) => {
  const account = selectAccount(
    getState() as Parameters<typeof selectAccount>[0],
  );
  const call = typeof args === 'string' ? {url: args} : args;
  const send = options?.offline ? requestOrRecall : request;
  try {
    return {data: await send(account, call)};
  } catch (error) {
    return {error: failureOf(error)};
  }
};

const createApi = buildCreateApi(coreModule(), queryHooks);

/**
 * The server's state. Each topic adds its endpoints with `injectEndpoints`. `Sail` and `Me` are
 * invalidated when the server confirms a change to one of my sails or to my account.
 */
export const api = createApi({
  baseQuery,
  tagTypes: ['Sail', 'Me'],
  // Out of view, nothing would tell a copy that its owner has withdrawn it.
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
