import { ERROR_STATUS, errorBodySchema, type ErrorBody, type ErrorCode } from '@astrology/contract/errors';
import type { PremiumFeature } from '@astrology/contract/plans';

export type FailureKind = 'offline' | 'slow' | 'signedOut' | 'premium' | 'refused' | 'server';

export interface Failure {
  kind: FailureKind;
  code?: ErrorCode;
}

/** What every call to the backend rejects with. */
export class RequestFailure extends Error implements Failure {
  readonly code?: ErrorCode;
  readonly feature?: PremiumFeature;

  constructor(
    readonly kind: FailureKind,
    readonly status?: number,
    readonly body?: ErrorBody,
  ) {
    super(body?.message ?? kind);
    this.code = body?.code;
    this.feature = body?.feature;
  }
}

function kindOf(status: number): FailureKind {
  if (status === ERROR_STATUS.unauthorized) return 'signedOut';
  if (status === ERROR_STATUS.premiumRequired) return 'premium';
  return status >= ERROR_STATUS.internal ? 'server' : 'refused';
}

export function failureOfResponse(status: number, text: string): RequestFailure {
  try {
    return new RequestFailure(kindOf(status), status, errorBodySchema.parse(JSON.parse(text)));
  } catch {
    // A proxy's error page is not our JSON.
    return new RequestFailure(kindOf(status), status);
  }
}

export const isFailure = (error: unknown, kind: FailureKind): error is RequestFailure =>
  error instanceof RequestFailure && error.kind === kind;
