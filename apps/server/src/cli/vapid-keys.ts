import { generateVAPIDKeys } from 'web-push';

/** In the form of a settings file. */
export function printVapidKeys(): void {
  const { publicKey, privateKey } = generateVAPIDKeys();
  console.log(`VAPID_PUBLIC_KEY=${publicKey}\nVAPID_PRIVATE_KEY=${privateKey}`);
}
