import { forgetOldHolds } from './features/abuse-limits/slot-holding';
import { payOutClosedAccounts } from './features/account-closure/pay-out';
import { expireUnpaidOrders, followUpOrderPayments } from './features/checkout/sweeps';
import { mailAboutUnattendedCafes } from './features/counter/attendance';
import { closeNoShows } from './features/counter/no-shows';
import { bringBackSoldOut } from './features/counter/sold-out';
import { eraseOldDetails } from './features/erasure/erase-old-details';
import { forgetExpiredCredentials } from './features/identity/sessions';
import { forgetUnusedImages } from './features/menu/images';
import { checkPushReceipts, retryPushes } from './features/notifications/push';
import { retryRefunds } from './features/payments/refunds';
import { retryCardRemovals } from './features/payments/saved-cards';
import { expireRewards } from './features/rewards/rewards';
import { followUpAutoTopUps } from './features/top-ups/auto-top-up';
import { followUpTopUps } from './features/top-ups/manual-top-up';
import { eraseOldRuns } from './features/ward-runs/erase-runs';
import { forgetOldAttempts, reloadBlocks } from './platform/attempt-limits';
import type { Job } from './platform/scheduler';

export const JOBS: Record<string, Job> = {
  expireUnpaidOrders: { everySeconds: 5, run: expireUnpaidOrders },
  followUpOrderPayments: { everySeconds: 5, run: followUpOrderPayments },
  followUpTopUps: { everySeconds: 5, run: followUpTopUps },
  followUpAutoTopUps: { everySeconds: 5, run: followUpAutoTopUps },
  retryRefunds: { everySeconds: 10, run: retryRefunds },
  retryPushes: { everySeconds: 10, run: retryPushes },
  retryCardRemovals: { everySeconds: 30, run: retryCardRemovals },
  reloadSettings: { everySeconds: 30, run: (services) => services.site.reload() },
  reloadBlocks: { everySeconds: 30, run: reloadBlocks },
  mailAboutUnattendedCafes: { everySeconds: 30, run: mailAboutUnattendedCafes },
  bringBackSoldOut: { everySeconds: 30, run: bringBackSoldOut },
  closeNoShows: { everySeconds: 60, run: closeNoShows },
  expireRewards: { everySeconds: 60, run: expireRewards },
  payOutClosedAccounts: { everySeconds: 60, run: payOutClosedAccounts },
  checkPushReceipts: { everySeconds: 300, run: checkPushReceipts },
  forgetOldAttempts: { everySeconds: 600, run: forgetOldAttempts },
  forgetOldHolds: { everySeconds: 600, run: forgetOldHolds },
  eraseOldDetails: { everySeconds: 600, run: eraseOldDetails },
  eraseOldRuns: { everySeconds: 3600, run: eraseOldRuns },
  forgetUnusedImages: { everySeconds: 3600, run: forgetUnusedImages },
  forgetExpiredCredentials: { everySeconds: 3600, run: forgetExpiredCredentials },
};
