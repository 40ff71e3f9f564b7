import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { failureCodeOf } from '@tenon/api-client';
import type { AxiosRequestConfig } from 'axios';
import { client } from './client';
import type { Failure } from './failures';

const baseQuery: BaseQueryFn<string | AxiosRequestConfig, unknown, Failure> = (request) =>
  client.call(typeof request === 'string' ? { url: request } : request).then(
    (data) => ({ data }),
    (error: Error) => ({ error: { code: failureCodeOf(error), message: error.message } }),
  );

/** Features add to this with `injectEndpoints`. They need no tags: see `keepFresh`. */
export const api = createApi({ baseQuery, refetchOnFocus: true, endpoints: () => ({}) });
