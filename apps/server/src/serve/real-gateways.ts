import { createSmtpMailer } from '../gateways/mail/smtp-mailer';
import { createPayPalGateway } from '../gateways/paypal/account-gateway';
import { createPayPalCardGateway } from '../gateways/paypal/card-gateway';
import { createPayPalClient } from '../gateways/paypal/client';
import { createRemotePushSender } from '../gateways/push/remote-push-sender';
import type { Clock } from '../platform/clock';
import type { Log } from '../platform/log';
import type { Gateways } from '../platform/services';
import { mailboxOf, type Settings } from './settings';

/** None is contacted yet, so a vendor's outage never stops a start. */
export function createRealGateways(settings: Settings, clock: Clock, log: Log): Gateways {
  const payPal = createPayPalClient({
    baseUrl: settings.PAYPAL_URL,
    clientId: settings.PAYPAL_CLIENT_ID,
    secret: settings.PAYPAL_SECRET,
    clock,
    log,
  });
  const card = createPayPalCardGateway(payPal);
  return {
    paypal: createPayPalGateway(payPal),
    ...(settings.CARD_PAYMENTS ? { card } : { card: null, formerCard: card }),
    mail: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    push: createRemotePushSender({
      clock,
      log,
      expoAccessToken: settings.EXPO_ACCESS_TOKEN,
      vapid: {
        subject: `mailto:${mailboxOf(settings.MAIL_FROM)}`,
        publicKey: settings.VAPID_PUBLIC_KEY,
        privateKey: settings.VAPID_PRIVATE_KEY,
      },
    }),
  };
}
