export const reports = /* sql */ `
-- One entry for each payment, at the end of the index. Reports find orders through the index on
-- their numbers, since every index on orders is written again at each change of status.
create index payments_settled on payments (settled_at) where status = 'succeeded';
`;
