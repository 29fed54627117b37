import { expect, test } from 'vitest';
import {
  customerMayChange,
  formatOrderNumber,
  isFinished,
  ORDER_STATUSES,
  type OrderAction,
  statusAfter,
} from './order-status';

function movesBy(action: OrderAction): string[] {
  return ORDER_STATUSES.flatMap((status) => {
    const next = statusAfter(status, action);
    return next ? [`${status} > ${next}`] : [];
  });
}

test('payment only moves a pending order, so a cancelled one is never revived', () => {
  expect(movesBy('pay')).toEqual(['pending_payment > received']);
});

test('staff advance a paid order one stage at a time', () => {
  expect(movesBy('advance')).toEqual([
    'received > preparing',
    'preparing > ready',
    'ready > collected',
  ]);
});

test('undo goes back one stage, never to unpaid and never from cancelled', () => {
  expect(movesBy('undo')).toEqual([
    'preparing > received',
    'ready > preparing',
    'collected > ready',
  ]);
});

test('an order can be cancelled until it is ready', () => {
  expect(movesBy('cancel')).toEqual([
    'pending_payment > cancelled',
    'received > cancelled',
    'preparing > cancelled',
  ]);
});

test('a customer may change an order until preparation starts, and an undo does not restore that', () => {
  expect(ORDER_STATUSES.filter((status) => customerMayChange(status, false))).toEqual([
    'pending_payment',
    'received',
  ]);
  expect(customerMayChange('received', true)).toBe(false);
});

test('only collected and cancelled orders are finished', () => {
  expect(ORDER_STATUSES.filter(isFinished)).toEqual(['collected', 'cancelled']);
});

test('order numbers have four digits', () => {
  expect([1, 42, 9999].map(formatOrderNumber)).toEqual(['0001', '0042', '9999']);
});
