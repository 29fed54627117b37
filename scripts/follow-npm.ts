import fs from 'node:fs';

const CHECK_INTERVAL_MS = 200;

/** npm's signals stop at the shell that it runs us in, so killing npm would leave us holding the port. */
export function stopWhenNpmDoes(): void {
  const starter = starterId();
  const timer = setInterval(() => {
    if (starterId() === starter) return;
    clearInterval(timer);
    process.kill(process.pid, 'SIGTERM');
  }, CHECK_INTERVAL_MS).unref();
}

/** Our parent, or its parent where it is that shell. An orphan is given a new one. */
function starterId(): number {
  try {
    const stat = fs.readFileSync(`/proc/${process.ppid}/stat`, 'utf8');
    return Number(/^\d+ \(sh\) \w (\d+)/.exec(stat)?.[1] ?? process.ppid);
  } catch {
    return process.ppid;
  }
}
