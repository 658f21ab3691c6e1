import { type ApiErrorBody, ERROR_STATUS } from '@petrol/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, invalidField, notFound, TooOftenError } from './api-error';

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return new ApiError('TOO_LARGE', `The body is larger than ${request.routeOptions.bodyLimit} bytes`);
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return invalidField('content-type', 'Not a type that this route reads');
    case 'FST_ERR_BAD_URL':
    case 'FST_ERR_MAX_PARAM_LENGTH':
      return invalidField('url', 'Not a valid address');
  }
  // An error of an outside client can carry a 4xx too, and is no fault of the caller's.
  const isUnreadable = error.code === 'ECONNRESET' || String(error.code).startsWith('FST_ERR_CTP_');
  if (isUnreadable && error.statusCode === 400) return invalidField('body', error.message);
  request.failure = error;
  return new ApiError('INTERNAL', 'Something went wrong on our side. Try again');
}

function send(reply: FastifyReply, error: ApiError): void {
  const body: ApiErrorBody = { code: error.code, message: error.message, fields: error.fields };
  reply.request.refusalCode = error.code;
  if (error instanceof TooOftenError) reply.header('retry-after', error.retryAfterSeconds);
  void reply
    .code(ERROR_STATUS[error.code])
    .type('application/json; charset=utf-8')
    .send(JSON.stringify(body));
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  send(reply, toApiError(error, request));
}

export function replyWithNoRoute(_request: FastifyRequest, reply: FastifyReply): void {
  send(reply, notFound('route'));
}
