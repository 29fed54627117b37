import { MAX_USUAL_NAME_LENGTH } from '@cafe/domain/usuals';
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { id, text } from './fields';
import { orderLine } from './orders';

export const usualLine = orderLine.pick({
  itemId: true,
  name: true,
  optionIds: true,
  optionNames: true,
  quantity: true,
  note: true,
  allergyAlert: true,
  allergyAlertErased: true,
});

const usual = z.object({
  id: z.string(),
  name: z.string(),
  cafe: z.object({ id: z.string(), name: z.string() }),
  lines: z.array(usualLine),
});
export type Usual = z.infer<typeof usual>;

const usuals = z.object({ usuals: z.array(usual) });
const name = text(MAX_USUAL_NAME_LENGTH).min(1, 'Enter a name.');

export const usualEndpoints = {
  'GET /api/me/usuals': {
    summary: 'Your saved orders, oldest first',
    access: 'account',
    response: usuals,
  },
  'POST /api/me/usuals': {
    summary: 'Save one of your orders under a name',
    access: 'account',
    body: z.object({ orderId: id, name }),
    response: usuals,
  },
  'PUT /api/me/usuals/:usualId': {
    summary: 'Rename a usual',
    access: 'account',
    body: z.object({ name }),
    response: usuals,
  },
  'DELETE /api/me/usuals/:usualId': {
    summary: 'Delete a usual',
    access: 'account',
    response: usuals,
  },
} as const satisfies EndpointTable;
