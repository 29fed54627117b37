export const ACCOUNT_REFUSALS = {
  wrong_credentials: [401, 'That email and password do not match.'],
  wrong_password: [403, 'That is not your current password.'],
  email_taken: [409, 'That email already has an account. Sign in or reset your password.'],
  password_too_common: [422, 'That password is too easy to guess. Try a few unrelated words.'],
  link_expired: [410, 'That link has expired or has been used. Ask for a new one.'],
  top_up_amount_not_offered: [409, 'Choose one of the top-up amounts shown.'],
  balance_cap_reached: [409, 'That would take your balance past the limit.'],
  too_many_cards: [409, 'Remove a card before adding another.'],
  account_has_open_business: [
    409,
    'You have an order, payment or refund in progress. Try again once it has finished.',
  ],
  balance_not_zero: [409, 'Ask for your balance to be refunded before deleting your account.'],
} as const;
