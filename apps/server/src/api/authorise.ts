import { Refused } from '@cafe/contract/refusals';
import { authenticate } from '../features/identity/sessions';
import { isOrderToken, placedBy } from '../features/orders/ownership';
import type { Authorise } from '../platform/http/register-endpoints';

/** Applies the contract's access rule. It is the only place that decides who may call what. */
export const authorise: Authorise = async (services, access, { orderId = '', cafeId }, headers) => {
  if (access === 'anyone') return null;
  const orderToken = headers['x-order-token'];
  if (
    access === 'order' &&
    typeof orderToken === 'string' &&
    isOrderToken(services.signer, orderId, orderToken)
  ) {
    return null;
  }
  if (headers.authorization === undefined) {
    if (access === 'guest_or_account') return null;
    throw new Refused(access === 'order' && orderToken ? 'not_found' : 'sign_in_required');
  }

  const account = await authenticate(services, headers.authorization);
  switch (access) {
    case 'guest_or_account':
    case 'account':
      return account;
    case 'order':
      if (await placedBy(services.db, orderId, account.id)) return account;
      throw new Refused('not_found');
    case 'staff':
      if (account.role === 'admin' || account.staffCafeId === cafeId) return account;
      throw new Refused('forbidden');
    case 'admin':
      if (account.role === 'admin') return account;
      throw new Refused('forbidden');
  }
};
