import { MAX_LINES } from '@cafe/domain/cart';
import { MAX_USUALS } from '@cafe/domain/usuals';
import { MAX_OPEN_RUNS } from '@cafe/domain/ward-run';

export const HOSPITAL_REFUSALS = {
  link_not_valid: [404, 'This link is incomplete, or is no longer shared.'],
  shared_link_expired: [410, 'This link has expired, since its order is over.'],
  run_closed: [410, 'This ward run has closed without an order.'],
  run_being_paid: [409, 'This ward run is being paid for, so it cannot change.'],
  run_already_ordered: [409, 'This ward run has already been ordered.'],
  run_changed: [409, 'The ward run has just changed. Check it again. You have not been charged.'],
  run_empty: [409, 'Nobody has added anything to this ward run yet.'],
  run_full: [409, `This ward run is full. It holds up to ${MAX_LINES} lines.`],
  too_many_runs: [409, `You have ${MAX_OPEN_RUNS} ward runs open. Pay for one or close it first.`],
  line_gone: [404, 'That is no longer in the ward run.'],
  not_your_line: [403, 'Someone else added that, so you cannot change it.'],
  order_not_under_way: [409, 'This order is not waiting to be collected.'],
  too_many_usuals: [409, `You can keep ${MAX_USUALS} usuals. Delete one first.`],
  usual_name_taken: [409, 'You already have a usual with that name.'],
} as const;
