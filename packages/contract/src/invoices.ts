import type { EndpointTable } from './endpoint';

export const invoiceEndpoints = {
  'GET /api/orders/:orderId/invoice': {
    summary: 'The tax invoice of an order that was paid, as a printable page with no script',
    access: 'order',
    response: { contentType: 'text/html' },
  },
  'GET /api/admin/orders/:orderId/invoice': {
    summary: "A copy of the customer's tax invoice",
    access: 'admin',
    response: { contentType: 'text/html' },
  },
} as const satisfies EndpointTable;
