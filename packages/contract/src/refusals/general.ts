export const GENERAL_REFUSALS = {
  invalid_request: [400, 'Some details need another look.'],
  sign_in_required: [401, 'Sign in to continue.'],
  forbidden: [403, 'Your account cannot do that.'],
  not_found: [404, 'We could not find that.'],
  too_large: [413, 'That is too large to send.'],
  too_many_attempts: [429, 'Too many attempts. Wait a few minutes, then try again.'],
  internal_error: [500, 'Something went wrong on our side.'],
} as const;
