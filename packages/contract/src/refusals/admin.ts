export const ADMIN_REFUSALS = {
  menu_name_taken: [409, 'That name is already in use on this menu.'],
  not_on_menu: [409, 'That is not on this menu.'],
  group_in_use: [409, 'Take this option group off its items first.'],
  preview_outdated: [
    409,
    'The menu has changed since this preview, so nothing was saved. Check the new preview.',
  ],
  edit_conflict: [409, 'Someone else changed this while you were editing. Nothing was saved.'],
  refund_too_large: [409, 'That is more than is left to refund.'],
  not_collected: [409, 'This order has not been collected. Refund or cancel it at the counter.'],
  not_overdue: [409, 'This order is not overdue. Finish or cancel it at the counter.'],
  payout_not_needed: [409, 'This refund is not waiting to be paid out. It may have been already.'],
} as const;
