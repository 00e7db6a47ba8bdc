import type { AxiosError } from 'axios';

import type { Schema } from './types';

/** Statuses with which a reverse proxy reports that the server behind it is unreachable. */
const GATEWAY_STATUSES = [502, 503, 504];

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  /** Error codes by field name. Empty unless `status` is 422. */
  readonly fields: Record<string, string>;

  constructor(status: number, body: Schema<'ErrorResponse'>) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

/** The server is unreachable or exceeded the timeout. The request may still have been applied. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

function isErrorResponse(body: unknown): body is Schema<'ErrorResponse'> {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function convertAxiosError({ response, message }: AxiosError): ApiError | NetworkError {
  if (response && isErrorResponse(response.data)) {
    return new ApiError(response.status, response.data);
  }
  if (!response || GATEWAY_STATUSES.includes(response.status)) {
    return new NetworkError(message);
  }
  return new ApiError(response.status, { code: 'unexpected_response', message });
}
