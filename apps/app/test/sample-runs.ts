import type { RunLine, WardRun } from '@cafe/contract/ward-runs';
import { line } from './sample-orders';
import { ATRIUM, moment, NOW } from './samples';

/** Someone else's `FLAT_WHITE`. */
export function cup(cupName: string, change: Partial<RunLine> = {}): RunLine {
  return { ...line(), id: cupName, cupName, canEdit: false, canRemove: false, ...change };
}

/** Ward 5B as a colleague sees it, open with one cup. */
export function run(change: Partial<WardRun> = {}): WardRun {
  return {
    id: 'run-1',
    name: 'Ward 5B',
    hostName: 'Priya',
    isHost: false,
    cafeId: ATRIUM.id,
    stage: 'open',
    version: 2,
    closesAt: moment(13, 30),
    lines: [cup('Tom')],
    order: null,
    orderId: null,
    topic: 'run:run-1',
    asOf: NOW,
    ...change,
  };
}
