import { MINUTE } from '@cafe/domain/duration';
import { TOTP } from 'otpauth';
import { SAMPLE_CUSTOMER, SAMPLE_PASSWORD } from '../apps/server/src/demo/sample-logins';
import { ADMIN_EMAIL, expectAccessible, openOffice, submitSignIn } from './office';
import { expect, test } from './site';
import { button, title } from './steps';

test('only an administrator gets in, and signing out ends the session @both', async ({
  page,
  isMobile,
}) => {
  await page.goto('/admin');
  await submitSignIn(page, 'atrium@example.com');
  await expect(page.getByRole('alert')).toContainText('for administrators');
  await expectAccessible(page);
  await submitSignIn(page);
  await expect(page.getByRole('region', { name: 'Cafes right now' })).toBeVisible();
  await expectAccessible(page);
  if (isMobile) await button(page, 'Navigation').click();
  await button(page, 'Sign out').click();
  await expect(title(page)).toHaveText('Back office');
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a customer is invited, moved and removed @both', async ({ page, context, site }) => {
  await openOffice(page, '/team');
  await button(page, 'Invite someone').click();
  await page.getByLabel('Email').fill(SAMPLE_CUSTOMER.email);
  await button(page, 'Send invitation').click();
  const link = await page.getByLabel('Invitation link').inputValue();
  await expectAccessible(page);
  await button(page, 'Done').click();

  const theirs = await context.newPage();
  await theirs.goto(link);
  await expect(theirs.getByText('You already have an account')).toBeVisible();
  await expectAccessible(theirs);
  await theirs.getByLabel('Password').fill(SAMPLE_PASSWORD);
  await button(theirs, 'Accept invitation').click();
  await expect(theirs.getByRole('link', { name: 'Go to the staff queue' })).toHaveAttribute(
    'href',
    '/staff',
  );
  await theirs.reload();
  await expect(title(theirs)).toHaveText('This link no longer works');
  await theirs.close();

  await page.reload();
  await expect(page.getByLabel('Cafe of Priya')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Cafe of Priya').selectOption('Night Owl Kiosk');
  await expect(page.getByText('Priya moved')).toBeVisible();
  const api = await site.apiAs(SAMPLE_CUSTOMER.email);
  await button(page, 'Remove Priya').click();
  await button(page, 'Remove from team').click();
  await expect(page.getByLabel('Cafe of Priya')).toBeHidden();
  await expect(api('GET /api/me')).rejects.toThrow('Sign in');

  await button(page, 'Remove Robyn').click();
  await button(page, 'Remove from team').click();
  await expect(page.getByText('The site needs an administrator')).toBeVisible();
});

test('a customer is found, and granted one reward by a double click @both', async ({
  page,
  site,
}) => {
  const api = await site.apiAs(SAMPLE_CUSTOMER.email);
  const before = (await api('GET /api/rewards')).available.length;
  await openOffice(page, '/customers');
  await page.getByLabel('Name or email').fill(SAMPLE_CUSTOMER.email);
  await expect(page.getByRole('main').getByRole('listitem')).toHaveCount(1);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Priya' }).click();
  await expect(page.getByRole('region', { name: 'Credit ledger' })).toContainText('Top-up');
  await expect(page.getByRole('region', { name: 'Orders' })).toContainText('Collected');
  await expectAccessible(page);

  await button(page, 'Grant a reward').click();
  await page.getByLabel('Reward', { exact: true }).selectOption('A percentage off an order');
  await page.getByLabel('Percent off').fill('15');
  await button(page, 'Grant reward').dblclick();
  await expect(page.getByText('15% off, until Fri 5 Feb')).toBeVisible();
  expect((await api('GET /api/rewards')).available).toHaveLength(before + 1);
});

test('a live site makes an administrator enrol, then asks at each sign-in @computer', async ({
  page,
  site,
}) => {
  await site.db.updateTable('site').set({ mode: 'live' }).execute();
  await site.services.site.reload();
  await page.goto('/admin/site');
  await submitSignIn(page, ADMIN_EMAIL);
  await page.getByLabel('Confirm your password').fill(SAMPLE_PASSWORD);
  await button(page, 'Set up authenticator').click();
  const authenticator = new TOTP({
    secret: (await page.locator('code').innerText()).replaceAll(' ', ''),
  });
  const giveCode = async () => {
    const timestamp = site.services.clock.now().getTime();
    await page.getByLabel('6-digit code').fill(authenticator.generate({ timestamp }));
    await button(page, 'Continue').click();
  };
  await expectAccessible(page);
  await giveCode();
  await expect(title(page)).toHaveText('Site');

  await button(page, 'Sign out').click();
  await submitSignIn(page);
  await giveCode();
  await expect(page.getByLabel('6-digit code')).toHaveAccessibleDescription(/has been used/);
  await expectAccessible(page);
  await site.pass(MINUTE);
  await giveCode();
  await expect(title(page)).toHaveText('Site');
});
