export const ADMIN_REFUSALS = {
  refund_too_large: [409, 'That is more than is left to refund.'],
} as const;
