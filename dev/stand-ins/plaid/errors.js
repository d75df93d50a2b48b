/** Plaid's errors, each with its documented type and HTTP status. */

const ERRORS = {
  INVALID_API_KEYS: ['INVALID_INPUT', 400],
  INVALID_ACCESS_TOKEN: ['INVALID_INPUT', 400],
  INVALID_LINK_TOKEN: ['INVALID_INPUT', 400],
  INVALID_PUBLIC_TOKEN: ['INVALID_INPUT', 400],
  INVALID_WEBHOOK_VERIFICATION_KEY_ID: ['INVALID_INPUT', 400],
  INVALID_FIELD: ['INVALID_REQUEST', 400],
  MISSING_FIELDS: ['INVALID_REQUEST', 400],
  ITEM_LOGIN_REQUIRED: ['ITEM_ERROR', 400],
  ITEM_LOCKED: ['ITEM_ERROR', 400],
  ITEM_NOT_FOUND: ['ITEM_ERROR', 400],
  INSTITUTION_DOWN: ['INSTITUTION_ERROR', 400],
  TRANSACTIONS_SYNC_MUTATION_DURING_PAGINATION: ['TRANSACTIONS_ERROR', 400],
  TRANSACTIONS_SYNC_LIMIT: ['RATE_LIMIT_EXCEEDED', 429],
  INTERNAL_SERVER_ERROR: ['API_ERROR', 500],
};

export class PlaidError extends Error {
  constructor(code) {
    super(code);
    const [type, status] = ERRORS[code];
    this.status = status;
    this.body = {
      error_type: type,
      error_code: code,
      error_message: code.toLowerCase().replaceAll('_', ' '),
      display_message: null,
    };
  }
}

export function refuse(code) {
  throw new PlaidError(code);
}
