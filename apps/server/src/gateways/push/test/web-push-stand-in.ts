import { createDecipheriv, createECDH, createPublicKey, hkdfSync, randomBytes } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { jwtVerify } from 'jose';

/** A push service and one subscribed browser. It shares no code with the sender's library. */
export function createWebPushStandIn(applicationServerKey: string) {
  const browser = createECDH('prime256v1');
  const auth = randomBytes(16);
  const keys = { p256dh: browser.generateKeys('base64url'), auth: auth.toString('base64url') };
  const delivered: { payload: unknown; headers: FastifyRequest['headers'] }[] = [];

  /** RFC 8292 */
  async function verifyVapid({ headers }: FastifyRequest) {
    const [, token = '', key] = /^vapid t=(\S+), ?k=(\S+)$/.exec(headers.authorization ?? '') ?? [];
    if (key !== applicationServerKey) return false;
    const point = Buffer.from(key, 'base64url');
    const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) =>
      half.toString('base64url'),
    );
    const { payload } = await jwtVerify(
      token,
      createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } }),
      {
        algorithms: ['ES256'],
        audience: String(headers['x-meant-for']),
      },
    );
    const withinADay = Number(payload.exp) <= Date.now() / 1000 + 24 * 60 * 60;
    return withinADay && /^(mailto|https):/.test(payload.sub ?? '');
  }

  /** RFC 8291 */
  function decrypt(body: Buffer) {
    const derive = (secret: Buffer, salt: Buffer, info: Buffer | string, length: number) =>
      Buffer.from(hkdfSync('sha256', secret, salt, info, length));
    const salt = body.subarray(0, 16);
    const senderKey = body.subarray(21, 86);
    const info = Buffer.concat([Buffer.from('WebPush: info\0'), browser.getPublicKey(), senderKey]);
    const secret = derive(browser.computeSecret(senderKey), auth, info, 32);
    const decipher = createDecipheriv(
      'aes-128-gcm',
      derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
      derive(secret, salt, 'Content-Encoding: nonce\0', 12),
    ).setAuthTag(body.subarray(-16));
    const padded = Buffer.concat([decipher.update(body.subarray(86, -16)), decipher.final()]);
    return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString());
  }

  function addRoutes(app: FastifyInstance) {
    app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
      done(null, body),
    );
    app.post<{ Body: Buffer }>('/*', { bodyLimit: 4096 }, async (request, reply) => {
      const { headers, body } = request;
      if (!(await verifyVapid(request))) return reply.code(403).send();
      if (!(Number(headers.ttl) > 0) || headers['content-encoding'] !== 'aes128gcm') {
        return reply.code(400).send();
      }
      delivered.push({ payload: decrypt(body), headers });
      return reply.code(201).send();
    });
  }

  return { addRoutes, keys, delivered };
}
