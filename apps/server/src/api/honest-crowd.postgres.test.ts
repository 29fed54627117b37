import { expect, it } from 'vitest';
import { addCafe } from '../test/test-cafe';
import { BY_PAYPAL, guest, PASSWORD, QUICK_HASH } from '../test/test-people';
import { refusalOf, startSite } from '../test/test-site';
import { AT_NOON, DECLINED, mobile, tally } from './test/crowd';

it('lets 500 honest people behind one address all through in the same minute', async () => {
  const site = await startSite();
  const cafe = await addCafe(site, { slotCap: 1000 });
  const lines = [{ itemId: await cafe.addItem(500), quantity: 1 }];
  const { api, order } = guest(site);
  async function beHonest(n: number) {
    const email = `person${n}@example.com`;
    const theirs = { ...mobile(n), lines, pickup: AT_NOON.pickup };
    await api('POST /api/accounts', { body: { email, password: PASSWORD, displayName: 'Lee' } });
    await site.db
      .updateTable('users')
      .set({ passwordHash: QUICK_HASH })
      .where('email', '=', email)
      .execute();
    await refusalOf(api('POST /api/sessions', { body: { email, password: 'a slip' } }));
    await api('POST /api/password-resets', { body: { email } });
    await api('POST /api/sessions', { body: { email, password: PASSWORD } });
    if (n % 5 === 0) await refusalOf(order(cafe, 500, { ...theirs, ...DECLINED }));
    if (n % 3 > 0) return order(cafe, 500, theirs);
    const { own, approvalUrl } = await order(cafe, 500, { ...theirs, payment: BY_PAYPAL });
    await site.payPal.approve(approvalUrl ?? '');
    return api('POST /api/orders/:orderId/confirm', { ...own, body: {} });
  }
  expect(await tally(500, beHonest)).toEqual({ ok: 500 });
  expect(
    await site.db.selectFrom('orders').select('id').where('status', '=', 'received').execute(),
  ).toHaveLength(500);
}, 600_000);
