// Plain JavaScript, so that `npm start` can check the port before it installs anything.
import { once } from 'node:events';
import { createServer } from 'node:net';

export const DEFAULT_PORT = 3000;

/**
 * Why a server could not listen on this `PORT` setting, or null if it could.
 * @param {string | undefined} setting
 * @returns {Promise<string | null>}
 */
export async function portProblem(setting, host = '127.0.0.1') {
  const port = setting?.trim() || String(DEFAULT_PORT);
  if (!/^\d+$/.test(port) || Number(port) > 65535)
    return `PORT must be a number up to 65535, not "${setting}".`;
  const probe = createServer((socket) => socket.destroy()).listen(Number(port), host);
  try {
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return null;
  } catch (error) {
    const { code } = /** @type {NodeJS.ErrnoException} */ (error);
    return code === 'EADDRINUSE'
      ? `Port ${port} is in use. Stop the program that has it, or set PORT to another number.`
      : `Cannot listen on ${host} port ${port} (${code}). Set PORT to another number.`;
  }
}
