import { isErrorCode, type ErrorBody, type Route } from '@cafeteria/contract';
import NetInfo from '@react-native-community/netinfo';
import axios, { isAxiosError } from 'axios';
import { addressOf } from '../data/cacheRules';
import type { RequestParts } from '../models/api';
import { ApiError } from '../models/ApiError';
import { serverAddress } from './serverAddress';

const TIMEOUT_MS = 15_000;
/** A whole school's list or cards take longer to travel than a reply. */
const FILE_TIMEOUT_MS = 120_000;

export const http = axios.create({
  baseURL: serverAddress,
  transitional: { clarifyTimeoutError: true },
});

function errorBodyOf(data: unknown): Partial<ErrorBody> {
  if (!(data instanceof ArrayBuffer)) return data ?? {};
  try {
    return JSON.parse(new TextDecoder().decode(data)) as ErrorBody;
  } catch {
    return {};
  }
}

function toApiError(cause: unknown): ApiError {
  if (!isAxiosError(cause)) return ApiError.from(cause);
  if (!cause.response)
    return new ApiError(cause.code === 'ETIMEDOUT' ? 'timeout' : 'network');
  const { status } = cause.response;
  const { code, field, params } = errorBodyOf(cause.response.data);
  if (isErrorCode(code)) return new ApiError(code, { status, field, params });
  // A proxy answered in place of the server.
  return new ApiError(status >= 500 ? 'unavailable' : 'unexpected', { status });
}

/** Sends one request, once. Every failure is an ApiError. */
export async function send<Reply>(
  route: Route,
  parts: RequestParts,
  accessToken?: string,
): Promise<Reply> {
  try {
    const response = await http.request<Reply>({
      method: route.method,
      url: addressOf(route, parts),
      data:
        parts.upload ??
        parts.body ??
        (route.method === 'POST' ? {} : undefined),
      responseType: route.file ? 'arraybuffer' : 'json',
      timeout: route.file || route.upload ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(route.upload && { 'Content-Type': route.upload.type }),
        ...(parts.idempotencyKey && {
          'Idempotency-Key': parts.idempotencyKey,
        }),
      },
    });
    // A Wi-Fi sign-in page answers 200 to anything.
    if (typeof response.data !== 'object' || response.data === null)
      throw new ApiError('network');
    return response.data;
  } catch (cause) {
    const error = toApiError(cause);
    if (error.unanswered) void NetInfo.refresh();
    throw error;
  }
}
