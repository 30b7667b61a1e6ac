import {
  errorText,
  isErrorCode,
  type ErrorCode,
  type ErrorParams,
} from '@cafeteria/contract';
import { currentLanguage, i18n } from '../locales';

export type FailureCode = ErrorCode | 'network' | 'timeout' | 'unexpected';

interface Details {
  status?: number;
  field?: string;
  params?: ErrorParams;
  cause?: unknown;
}

/** Any failure of a call, whether the server refused it or never answered. */
export class ApiError extends Error {
  readonly code: FailureCode;

  readonly status?: number;

  readonly field?: string;

  readonly params?: ErrorParams;

  constructor(
    code: FailureCode,
    { status, field, params, cause }: Details = {},
  ) {
    super(code, { cause });
    this.code = code;
    this.status = status;
    this.field = field;
    this.params = params;
  }

  static from(cause: unknown): ApiError {
    return cause instanceof ApiError
      ? cause
      : new ApiError('unexpected', { cause });
  }

  /** What to tell the user, in their language. */
  get text(): string {
    return isErrorCode(this.code)
      ? errorText(this.code, currentLanguage(), this.params)
      : i18n.t(`common.failure.${this.code}`);
  }

  /** No reply came, so a save may or may not have happened. */
  get unanswered(): boolean {
    return this.code === 'network' || this.code === 'timeout';
  }

  /** The same request may succeed if sent again. */
  get retryable(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}
