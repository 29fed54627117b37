export const ADMIN_REFUSALS = {
  edit_conflict: [409, 'Someone else changed this while you were editing. Nothing was saved.'],
  refund_too_large: [409, 'That is more than is left to refund.'],
  not_collected: [409, 'This order has not been collected. Refund or cancel it at the counter.'],
  not_overdue: [409, 'This order is not overdue. Finish or cancel it at the counter.'],
  payout_not_needed: [409, 'This refund is not waiting to be paid out. It may have been already.'],
} as const;
