import { expect, it } from 'vitest';
import { later } from './duration';
import { rightsOver, runStage } from './ward-run';

const CLOSES_AT = new Date('2027-01-06T06:00:00Z');

it.each([
  [null, -1, 'open'],
  [null, 0, 'closed'],
  ['pending_payment', 1, 'paying'],
  ['received', -1, 'ordered'],
  ['collected', 1, 'ordered'],
  ['cancelled', -1, 'open'],
  ['cancelled', 0, 'closed'],
] as const)('a run whose order is %s, %i ms from closing, is %s', (status, offset, stage) => {
  expect(runStage(CLOSES_AT, status, later(CLOSES_AT, offset))).toBe(stage);
});

it.each([
  ['mei', false, { edit: true, remove: true, seePrivate: true }],
  ['host', true, { edit: false, remove: true, seePrivate: true }],
  ['tom', false, { edit: false, remove: false, seePrivate: false }],
])("gives %s the right powers over Mei's line", (author, isHost, rights) => {
  expect(rightsOver({ author: 'mei' }, { author, isHost })).toEqual(rights);
});
