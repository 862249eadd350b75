import { isAxiosError, type AxiosResponse } from 'axios';
import { zErrorBody } from '../types/generated/zod.gen';

interface AppErrorDetails {
  status?: number;
  fields?: Record<string, string>;
  reservedUnits?: number;
  retryAfterMs?: number;
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/**
 * The error of every service call. `code` is an API error code, or `offline`,
 * `storage_failed`, `photo_failed` or `unknown`.
 */
export class AppError extends Error {
  readonly code: string;
  /** Null unless the API responded with its error body. */
  readonly status: number | null;
  readonly fields: Record<string, string>;
  readonly reservedUnits: number | null;
  readonly retryAfterMs: number | null;

  constructor(code: string, message: string, details: AppErrorDetails = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.status = details.status ?? null;
    this.fields = details.fields ?? {};
    this.reservedUnits = details.reservedUnits ?? null;
    this.retryAfterMs = details.retryAfterMs ?? null;
  }

  /** True without a network, after a timeout, and when something other than the API responded. */
  get isOffline(): boolean {
    return this.code === 'offline';
  }

  /** True when the API would refuse the same request again. */
  get isPermanent(): boolean {
    return (
      this.status !== null &&
      this.status >= 400 &&
      this.status < 500 &&
      !RETRYABLE_CLIENT_STATUSES.includes(this.status)
    );
  }
}

function convertResponse(response: AxiosResponse): AppError {
  const { status } = response;
  const body = zErrorBody.safeParse(response.data);
  if (!body.success) {
    return new AppError('offline', `status ${status} without an API body`);
  }
  const { code, message, fields, reservedUnits } = body.data;
  const retryAfterSeconds = Number(response.headers['retry-after']);
  const retryAfterMs =
    retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined;
  return new AppError(code, message, {
    status,
    fields,
    reservedUnits,
    retryAfterMs,
  });
}

export function toAppError(error: unknown, fallbackCode = 'unknown'): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (!isAxiosError(error)) {
    return new AppError(fallbackCode, String(error));
  }
  return error.response
    ? convertResponse(error.response)
    : new AppError('offline', error.message);
}

/** Gives a rejection of a device call the `AppError` code `code`. */
export async function withErrorCode<T>(
  code: string,
  promise: Promise<T>,
): Promise<T> {
  try {
    return await promise;
  } catch (error) {
    throw toAppError(error, code);
  }
}

/** The rejection handler of work whose failure loses nothing, such as a cache write. */
export function ignoreError(): void {}
