import type { Route, RouteResponse } from '@cafeteria/contract';
import type { CallArguments, CallInput, RequestParts } from '../models/api';
import { shareFile } from '../storage/files';
import { send } from './http';
import { withAccessToken } from './tokens';

/** The untyped core of `call`, for code that serves any route. */
export function request<Reply>(
  route: Route,
  parts: RequestParts,
): Promise<Reply> {
  return route.audience === 'anyone'
    ? send<Reply>(route, parts)
    : withAccessToken(token => send<Reply>(route, parts, token));
}

/** Calls a route of the contract. It rejects with an ApiError. */
export function call<R extends Route>(
  route: R,
  ...[input]: CallArguments<R>
): Promise<RouteResponse<R>> {
  return request(route, (input ?? {}) as RequestParts);
}

/** Fetches a file, then opens the share sheet, or on the web downloads it. */
export async function downloadAndShare<R extends Route & { file: string }>(
  route: R,
  input: CallInput<R>,
  fileName: string,
): Promise<void> {
  await shareFile({
    // Names hold users' text, such as a class called "CM1/CM2".
    name: fileName.replace(/[\s/\\:*?"<>|%#[\]]+/g, '-'),
    mediaType: route.file,
    bytes: await request<ArrayBuffer>(route, input as RequestParts),
  });
}
