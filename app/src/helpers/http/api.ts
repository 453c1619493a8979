import axios, { AxiosError, isAxiosError, isCancel, type AxiosAdapter, type AxiosInstance } from 'axios';
import { RequestFailure, failureOfResponse } from './failure';

export const PATIENCE_MS = 15_000;

/** Calls `send` with the headers that say who is asking, a second time if they had to be renewed. */
export type Authorize = <Result>(
  send: (headers: Record<string, string>) => Promise<Result>,
) => Promise<Result>;

export interface Backend {
  baseUrl: string;
  authorize: Authorize;
}

export const asGuest: Authorize = (send) => send({});

function rethrowAsFailure(error: unknown): never {
  if (!isAxiosError<string>(error) || isCancel(error as unknown)) throw error;
  if (error.response && error.response.status >= 300)
    throw failureOfResponse(error.response.status, error.response.data);
  throw new RequestFailure(error.code === AxiosError.ETIMEDOUT ? 'slow' : 'offline');
}

export function createApi(
  { baseUrl, authorize }: Backend,
  transport: AxiosAdapter = axios.getAdapter(axios.defaults.adapter),
): AxiosInstance {
  return axios.create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    timeout: PATIENCE_MS,
    transitional: { clarifyTimeoutError: true },
    adapter: (config) =>
      authorize((headers) =>
        transport({ ...config, headers: config.headers.concat(headers) }).catch(rethrowAsFailure),
      ),
  });
}
