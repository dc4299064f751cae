const NO_RESPONSE_STATUS = 0;
const RETRYABLE_STATUSES = [NO_RESPONSE_STATUS, 401, 408, 429];

/** A failure with one of the server's error codes, or `network` if no response arrived. */
export class ApiError extends Error {
  constructor(status, {code, message, fields = {}, events = []}) {
    super(message);
    this.name = 'ApiError';
    Object.assign(this, {status, code, fields, events});
  }
}

export function createNetworkError(message) {
  return new ApiError(NO_RESPONSE_STATUS, {code: 'network', message});
}

/** Returns whether the server refused a request in a way that repeating it cannot change. */
export function isRefusal(error) {
  return (
    error instanceof ApiError && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status)
  );
}

const TEXTS_BY_CODE = {
  already_exists: 'This was already saved.',
  already_member: 'Already part of this event.',
  brief_incomplete: 'This brief is incomplete.',
  end_before_start: 'The end must be after the start.',
  event_closed: 'This event is cancelled or over.',
  file_too_large: 'File exceeds 15 MB',
  forbidden: 'You don’t have permission to do that.',
  invalid_invite_code: 'That code isn’t valid, or was already used.',
  invalid_sign_in_code: 'That code is wrong or has expired.',
  invalid_state: 'That’s no longer possible. Something changed in the meantime.',
  invalid_value: 'That value isn’t valid.',
  invite_email_mismatch: 'This code only works for the email address it was sent to.',
  invite_expired: 'This code has expired. Ask the organizer to resend it.',
  last_organizer: 'An event needs an organizer. Make someone else a planner or venue first.',
  moment_out_of_bounds:
    'Moments must start between 30 days before the event and 24 hours after it.',
  network: 'Can’t reach Muster. Check your connection and try again.',
  not_found: 'It was deleted, or you no longer have access.',
  offline: 'You’re offline. This needs a connection.',
  payload_too_large: 'That’s too much to send at once.',
  rate_limited: 'Try again later',
  reminder_cooldown: 'Already reminded in the last 12 hours.',
  spreadsheet_too_large:
    'That spreadsheet is too big. The limits are 5 MB, 10,000 rows and 100 columns.',
  stale_write: 'It changed in the meantime. Take another look.',
  storage_full: 'The server has no room for files right now.',
  unknown_file: 'That file is no longer available. Choose it again.',
  unknown_vendor: 'One of these vendors is no longer part of the event.',
  unreadable_spreadsheet:
    'We couldn’t find a timeline in that file. Use a CSV or XLSX file that has times.',
  unsupported_file_type: 'Only PDF, JPEG and PNG files are accepted.',
};

const LIMIT_TEXTS_BY_FIELD = {
  documentRequests: 'An event can have up to 100 document requests.',
  documentRules: 'You can save up to 100 documents.',
  members: 'An event can have up to 500 people.',
  moments: 'A timeline can have up to 2,000 moments.',
  questions: 'An event can have up to 200 questions.',
};

/** Returns the user-facing text for `error`. */
export function describeError(error) {
  const text =
    error.code === 'limit_exceeded'
      ? LIMIT_TEXTS_BY_FIELD[Object.keys(error.fields)[0]]
      : TEXTS_BY_CODE[error.code];
  return text ?? 'Something went wrong. Please try again.';
}
