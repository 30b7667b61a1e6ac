import { errorStatus, isErrorCode, type ErrorBody } from '@cafeteria/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { isOutage } from '../db/transact';
import { Refusal } from '../platform/errors';

function refusalOfInput({ issues: [issue] }: ZodError): Refusal {
  const field = issue?.path.join('.') || undefined;
  if (isErrorCode(issue?.message))
    return new Refusal(issue.message, undefined, field);
  const cause = [field, issue?.message].filter(Boolean).join(': ');
  return new Refusal('invalid_request', { cause }, field);
}

function refusalOf(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError && error.validationContext)
    return refusalOfInput(error);
  const status = error.statusCode;
  if (status === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    return new Refusal('body_too_large', {
      limit: kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`,
    });
  }
  if (status === 415) return new Refusal('unsupported_media_type');
  if (status && status < 500)
    return new Refusal('invalid_request', { cause: error.message });
  return new Refusal(isOutage(error) ? 'unavailable' : 'internal');
}

/** Every failure leaves as `{code, message}`, and only ours are logged. */
export function answerFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, field, params } = refusalOf(error, request);
  if (code === 'internal' || code === 'unavailable')
    request.log.error({ err: error }, 'request failed');
  if (code === 'rate_limited')
    reply.header('retry-after', Number(params?.minutes) * 60);
  reply
    .removeHeader('content-disposition')
    .status(errorStatus(code))
    .type('application/json')
    .send({
      code,
      message: code === 'required' ? `${field} is required` : message,
      field,
      params,
    } satisfies ErrorBody);
}
