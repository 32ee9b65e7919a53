import {getSyncErrorMessage} from './syncErrorMessages';

const MESSAGES_BY_CODE = {
  invalid_credentials: {title: 'Wrong email or password'},
  unreachable: {
    title: "Can't reach the server",
    body: 'Check your connection and try again.',
  },
  rate_limited: {
    title: 'Too many attempts',
    body: 'Wait 15 minutes, then try again.',
  },
  last_lead: {
    title: 'The team needs at least one lead',
    body: 'Make another member a lead first.',
  },
  email_in_use: {
    title: 'This email already has an account',
    body: 'Check the address, or invite them at another one.',
  },
  not_found: {
    title: 'No longer on the team',
    body: 'Another lead has already removed this person.',
  },
};

/** Returns `{title, body}` for the error code of a sign-in, reset or team request. */
export function getAccountErrorMessage(code) {
  return MESSAGES_BY_CODE[code] ?? getSyncErrorMessage(code);
}
