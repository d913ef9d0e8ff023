/** Every error that the API can answer, with its HTTP status and a message for programmers. */
export const errors = {
  VALIDATION: [400, 'Some fields are not valid; see data.fields.'],
  PHOTO_UNREADABLE: [400, 'The file is not a readable JPEG, PNG, WebP or AVIF photo.'],
  UNAUTHORIZED: [401, 'Sign in first.'],
  TOKEN_EXPIRED: [401, 'The access token has expired; refresh it.'],
  WRONG_CREDENTIALS: [401, 'The e-mail address or the password is wrong.'],
  FORBIDDEN: [403, 'This is not yours to do.'],
  OWN_GIFT: [403, 'You cannot reserve your own gift.'],
  OWN_CAMPAIGN: [403, 'You cannot donate to your own campaign.'],
  SUSPENDED: [403, 'This account is suspended.'],
  NOT_FOUND: [404, 'Not found.'],
  EMAIL_IN_USE: [409, 'This e-mail address already has an account.'],
  ALREADY_RESERVED: [409, 'Already reserved.'],
  RESERVATION_LIMIT: [409, 'You already hold the most reservations allowed.'],
  WRONG_STATE: [409, 'This is not possible in the current state.'],
  STALE: [409, 'This has changed since you read it.'],
  KEY_REUSED: [409, 'This Idempotency-Key was used for another request.'],
  ONLY_N_NEEDED: [409, 'Fewer are still needed; see data.open.'],
  TOO_LARGE: [413, 'The request is too large.'],
  RATE_LIMITED: [429, 'Too many attempts; see Retry-After.'],
  INTERNAL: [500, 'Something went wrong on the server.'],
  UNAVAILABLE: [503, 'The server cannot do this right now; try again.'],
} as const;

export type ErrorCode = keyof typeof errors;

export const fieldCodes = [
  'required',
  'too_short',
  'too_long',
  'too_few',
  'too_many',
  'out_of_range',
  'invalid',
  'invalid_email',
  'invalid_characters',
  'unknown_photo',
  'too_common',
  'wrong_password',
] as const;

export type FieldCode = (typeof fieldCodes)[number];

export interface ErrorData {
  /** For VALIDATION: each field's path, such as `location.town`, and what is wrong with it. */
  fields?: Record<string, FieldCode>;
  /** For ONLY_N_NEEDED: how many are. */
  open?: number;
  retryAfterSeconds?: number;
  /** For UNAUTHORIZED from a refresh: the sign-in ended because the account was deleted. */
  accountDeleted?: true;
}

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  data?: ErrorData;
}

/** A request that the rules turn down, as opposed to a fault. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly data: ErrorData | undefined;

  constructor(code: ErrorCode, data?: ErrorData) {
    super(errors[code][1]);
    this.code = code;
    this.data = data;
  }
}

export function invalidField(path: string, code: FieldCode): Refusal {
  return new Refusal('VALIDATION', { fields: { [path]: code } });
}
