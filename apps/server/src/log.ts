import { type DestinationStream, destination, type Logger, pino } from 'pino';
import { ServiceError } from './providers/service';
import type { Settings } from './settings';
import { StoreUnavailableError } from './store/store';

const CAUSES_FOLLOWED = 3;
const UNWRITTEN_BYTES_KEPT = 1024 * 1024;

interface LoggedError {
  type: string;
  code?: string;
  message?: string;
  frames?: string[];
  cause?: LoggedError;
}

/** One JSON object a line, on standard error unless a test takes them. */
export function createLog(
  level: Settings['LOG_LEVEL'],
  stream: DestinationStream = standardError(),
): Logger {
  return pino({ level, serializers: { err: (error) => describeError(error, 0) } }, stream);
}

// A full disk must not bring the server down through the line that reports it.
function standardError(): DestinationStream {
  return destination({ dest: 2, maxLength: UNWRITTEN_BYTES_KEPT }).on('error', () => undefined);
}

/**
 * Libraries hang requests, tokens and claims on their errors, and parsers quote their input. So no
 * field is copied, and a message only if this server or the operating system wrote it.
 */
function describeError(error: unknown, depth: number): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack = '', cause } = error;
  const isSafe =
    error instanceof ServiceError || error instanceof StoreUnavailableError || 'syscall' in error;
  return {
    type: name === 'Error' ? error.constructor.name : name,
    code: 'code' in error && typeof error.code === 'string' ? error.code : undefined,
    message: isSafe ? message : undefined,
    frames: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: cause && depth < CAUSES_FOLLOWED ? describeError(cause, depth + 1) : undefined,
  };
}
