import axios, { type AxiosInstance } from 'axios';
import { LOOKUP_TIMEOUT_MS } from './sources';

export function createHttpClient(
  baseUrl: string,
  headers: Record<string, string> = {},
): AxiosInstance {
  return axios.create({
    baseURL: baseUrl,
    timeout: LOOKUP_TIMEOUT_MS,
    withCredentials: false,
    headers,
  });
}
