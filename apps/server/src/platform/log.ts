import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

export type Log = Logger;

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: describeError } }, destination);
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
