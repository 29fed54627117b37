export const ADMIN_REFUSALS = {
  edit_conflict: [409, 'Someone else changed this while you were editing. Nothing was saved.'],
  refund_too_large: [409, 'That is more than is left to refund.'],
} as const;
