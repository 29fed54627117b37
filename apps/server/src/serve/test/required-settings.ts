import { generateVAPIDKeys } from 'web-push';

const vapid = generateVAPIDKeys();

/** Well formed, for a test to fill in with the addresses of its own stand-ins. */
export const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1/cafe',
  PUBLIC_URL: 'https://cafes.example',
  PAYPAL_URL: 'http://127.0.0.1',
  PAYPAL_CLIENT_ID: 'client',
  PAYPAL_SECRET: 'secret',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Cafes <cafes@hospital.example>',
  VAPID_PUBLIC_KEY: vapid.publicKey,
  VAPID_PRIVATE_KEY: vapid.privateKey,
};
