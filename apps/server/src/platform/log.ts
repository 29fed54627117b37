import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

export type Log = Logger;

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: describeError } }, destination);
}

/** For a person at a terminal. */
export function createReadableLog(): Log {
  return createLog('info', {
    write(line: string): void {
      const {
        time,
        msg,
        err,
        level: _level,
        pid: _pid,
        hostname: _host,
        ...rest
      } = JSON.parse(line);
      const details = Object.entries(rest).map(
        ([name, value]) => ` ${name}=${JSON.stringify(value)}`,
      );
      const cause = err ? `\n${err.stack ?? err.message}` : '';
      console.log(
        `${new Date(time).toLocaleTimeString('en-AU')}  ${msg}${details.join('')}${cause}`,
      );
    },
  });
}

// A database error's other fields quote the row, which may hold personal data.
function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    message: error.message,
    stack: error.stack,
    code: 'code' in error ? error.code : undefined,
  };
}
