import { DAY, HOUR, later, MINUTE } from '@cafe/domain/duration';
import { describe, expect, it } from 'vitest';
import { countAttempt } from '../platform/attempt-limits';
import { addAccount, addCustomer, PASSWORD } from '../test/test-people';
import { perth, startSite, type TestSite } from '../test/test-site';

import { outcome, tally } from './test/crowd';

describe('password guessing', () => {
  const signIn = (site: TestSite, email: string, password: string, deviceTokens: string[] = []) =>
    site.as(null)('POST /api/sessions', { body: { email, password, deviceTokens } });

  it('gets ten tries in ten minutes, even all at once, whether or not the account exists', async () => {
    const site = await startSite();
    const { email } = await addCustomer(site);
    for (const target of [email, 'nobody@example.com']) {
      expect(await tally(14, () => signIn(site, target, 'guess'), 14)).toEqual({
        wrong_credentials: 10,
        too_many_attempts: 4,
      });
    }
    expect(await outcome(signIn(site, email, PASSWORD))).toBe('too_many_attempts');
    await site.pass(10 * MINUTE);
    expect(await outcome(signIn(site, email, PASSWORD))).toBe('ok');
  });

  it('cannot lock anyone out of a device that they have used, even from the same address', async () => {
    const site = await startSite();
    const [{ id, email }, stranger] = [await addCustomer(site), await addCustomer(site)];
    const { deviceToken } = await signIn(site, email, PASSWORD);
    const strangers = (await signIn(site, stranger.email, PASSWORD)).deviceToken;
    expect(deviceToken).not.toContain(id);
    await tally(10, () => signIn(site, email, 'guess', [strangers]));
    await tally(1000, () =>
      countAttempt(site.services, [{ key: 'sign-in from 127.0.0.1', most: 1000, windowMs: HOUR }]),
    );
    expect(await outcome(signIn(site, stranger.email, PASSWORD))).toBe('too_many_attempts');
    expect(await outcome(signIn(site, email, PASSWORD, [strangers, `${deviceToken}.x`]))).toBe(
      'too_many_attempts',
    );
    expect((await signIn(site, email, PASSWORD, [strangers, deviceToken])).deviceToken).toBe(
      deviceToken,
    );
  });

  it('is limited on a known device too, without locking the others', async () => {
    const site = await startSite();
    const { email } = await addCustomer(site);
    const [ward, phone] = [
      await signIn(site, email, PASSWORD),
      await signIn(site, email, PASSWORD),
    ];
    expect(await tally(11, () => signIn(site, email, 'guess', [ward.deviceToken]))).toEqual({
      wrong_credentials: 10,
      too_many_attempts: 1,
    });
    expect(await outcome(signIn(site, email, PASSWORD, [phone.deviceToken]))).toBe('ok');
  });

  it('leaves the owner a working reset link, however many a stranger asks for', async () => {
    const site = await startSite();
    const { email } = await addCustomer(site);
    const ask = () => site.as(null)('POST /api/password-resets', { body: { email } });
    expect(await tally(5, ask)).toEqual({ ok: 3, too_many_attempts: 2 });
    await site.services.background.idle();
    await site.pass(29 * MINUTE);
    await tally(10, () => signIn(site, email, 'guess'));
    expect(site.mails).toHaveLength(3);
    const token = /#(\w+)/.exec(site.mails[0]?.text ?? '')?.[1] ?? '';
    const password = 'four loud magpies';
    const { deviceToken } = await site.as(null)('POST /api/password-resets/complete', {
      body: { token, password },
    });
    expect(await outcome(signIn(site, email, password, [deviceToken]))).toBe('ok');
  });
});

describe('a sign-in', () => {
  it('ends after a year, however often it is renewed', async () => {
    const site = await startSite();
    let { token } = await addCustomer(site);
    for (let days = 28; days < 365; days += 28) {
      site.setTime(later(perth('10:00'), days * DAY));
      ({ token } = await site.as(token)('POST /api/sessions/current/renew'));
    }
    await site.pass(DAY);
    expect(await outcome(site.as(token)('GET /api/me'))).toBe('sign_in_required');
  });

  it("ends after 12 hours if it is a live site's administrator's", async () => {
    const site = await startSite();
    await site.db.updateTable('site').set({ mode: 'live' }).execute();
    const people = [await addAccount(site, 'admin'), await addCustomer(site)];
    const outcomes = () => Promise.all(people.map(({ api }) => outcome(api('GET /api/me'))));
    await site.pass(12 * HOUR - MINUTE);
    expect(await outcomes()).toEqual(['ok', 'ok']);
    await site.pass(MINUTE);
    expect(await outcomes()).toEqual(['sign_in_required', 'ok']);
  });
});
