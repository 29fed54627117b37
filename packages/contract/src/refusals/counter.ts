export const COUNTER_REFUSALS = {
  action_not_possible: [409, 'That cannot be done at this stage of the order.'],
} as const;
