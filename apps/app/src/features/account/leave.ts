import { formatMoney } from '@cafe/domain/money';
import { navigationRef } from '../../navigation/go';
import { forgetDevice, signOut } from '../../state/sign-out';
import { confirm } from '../../ui/confirm';
import { showToast } from '../../ui/toast';

export async function leave(): Promise<void> {
  await signOut();
  startAgain('You are signed out.');
}

export async function leaveDeletedAccount(refundCents: number): Promise<void> {
  await signOut();
  const refund = refundCents > 0 ? ` ${formatMoney(refundCents)} is on its way back to you.` : '';
  startAgain(`Your account is deleted.${refund}`);
}

export async function askToForgetDevice(): Promise<void> {
  const agreed = await confirm({
    title: 'Forget this device?',
    message:
      'Your name, mobile number, cart and orders are removed from it. An order in progress is still made, so note its number first.',
    confirmLabel: 'Forget it',
    cancelLabel: 'Keep my details',
    destructive: true,
  });
  if (!agreed) return;
  await forgetDevice();
  startAgain('This device has forgotten you.');
}

/** Closes every open screen, since any of them may still hold something that was typed. */
function startAgain(message: string): void {
  navigationRef.resetRoot({ index: 0, routes: [{ name: 'Welcome' }] });
  showToast(message);
}
