import { expect, it } from 'vitest';
import { isKnownPushEndpoint } from './push-hosts';

it.each([
  'https://fcm.googleapis.com/fcm/send/abc',
  'https://FCM.googleapis.com:443/wp/abc',
  'https://jmt17.google.com/fcm/send/abc',
  'https://updates.push.services.mozilla.com/wpush/v2/abc',
  'https://web.push.apple.com/abc',
  'https://wns2-sg2p.notify.windows.com/w/?token=abc',
])('knows %s', (endpoint) => {
  expect(isKnownPushEndpoint(endpoint)).toBe(true);
});

it.each([
  'not an address',
  'http://fcm.googleapis.com/abc',
  'https://fcm.googleapis.com:8443/abc',
  'https://name@fcm.googleapis.com/abc',
  'https://fcm.googleapis.com@other.example/abc',
  'https://fcm.googleapis.com.other.example/abc',
  'https://other.example/web.push.apple.com',
  'https://notpush.apple.com/abc',
  'https://127.0.0.1/abc',
])('does not know %s', (endpoint) => {
  expect(isKnownPushEndpoint(endpoint)).toBe(false);
});
