import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { sqlStateOf } from '../platform/database.ts';
import { ApiError, invalidField, notFound } from './api-error.ts';
import type { Api } from './route-types.ts';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];

/** Fastify's own refusals, in words fit to show. */
const FRAMEWORK_REFUSALS: Record<string, ApiError> = {
  FST_ERR_BAD_URL: notFound('address'),
  FST_ERR_MAX_PARAM_LENGTH: notFound('address'),
  FST_ERR_CTP_BODY_TOO_LARGE: new ApiError(413, 'invalid_request', 'That is too much to send at once. Shorten it.'),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: new ApiError(415, 'invalid_request', 'Give a Content-Type like application/json.'),
};

export function addErrorReplies(api: Api): void {
  api.setNotFoundHandler(() => {
    throw notFound('address');
  });
  api.setErrorHandler(replyWithError);
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toApiError(error);
  if (refusal.status >= 500) request.log.error({ err: error }, 'request failed');
  void reply
    .status(refusal.status)
    .type('application/json')
    .send(JSON.stringify({ ...refusal.details, code: refusal.code, message: refusal.message }));
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    if (error.validationContext === 'params') return notFound('address');
    const { instancePath = '', message = 'Invalid input' } = error.validation[0] ?? {};
    const field = instancePath.slice(1).replaceAll('/', '.');
    if (!field) return new ApiError(400, 'invalid_request', 'The request must be a JSON object.');
    // Our own messages are sentences that name their field; zod's stock ones are neither.
    return invalidField(field, message.endsWith('.') ? message : `Check ${field}. ${message}.`);
  }
  if (error.statusCode && error.statusCode < 500)
    return FRAMEWORK_REFUSALS[error.code] ?? new ApiError(error.statusCode, 'invalid_request', error.message);
  if (DISK_FULL_CODES.includes(sqlStateOf(error) ?? error.code)) {
    return new ApiError(507, 'storage_full', 'The server has run out of space. Try again later.');
  }
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again in a moment.');
}
