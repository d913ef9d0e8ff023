import type { ErrorCode, ErrorData } from '@free-goods/domain/api';

export type FailureCode = ErrorCode | 'UNREACHABLE';

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly data: ErrorData | undefined;

  constructor(code: FailureCode, data?: ErrorData) {
    super(code);
    this.code = code;
    this.data = data;
  }
}

export function codeOf(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'INTERNAL';
}

/** Whether the same request might succeed if sent again. */
export function isPassing(error: unknown): boolean {
  return ['UNREACHABLE', 'UNAVAILABLE', 'INTERNAL'].includes(codeOf(error));
}
