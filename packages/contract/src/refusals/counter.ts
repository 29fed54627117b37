export const COUNTER_REFUSALS = {
  action_not_possible: [409, 'That cannot be done at this stage of the order.'],
  allergy_not_acknowledged: [409, 'Read and acknowledge the allergy alert before starting.'],
  line_already_refunded: [409, 'That line has already been refunded.'],
  last_line: [409, 'That is all that is left to make. Cancel the order instead.'],
} as const;
