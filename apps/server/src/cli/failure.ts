import Sqlite from 'better-sqlite3';
import { ServiceError } from '../providers/service';
import { SetupError } from '../settings';
import { MoveError } from '../store/move';
import { DataFolderError } from '../store/sqlite/format';
import { StoreUnavailableError } from '../store/store';

/** 78 is EX_CONFIG of sysexits.h: starting again will not help until a setting changes. */
export const EXIT = { failed: 1, usage: 2, settings: 78 } as const;

export interface Failure {
  message: string;
  exitCode: number;
}

/** A command cannot do what was asked. The message says why. */
export class CommandError extends Error {
  constructor(
    message: string,
    readonly exitCode: number = EXIT.failed,
  ) {
    super(message);
  }
}

const EXPLAINED = [DataFolderError, MoveError, ServiceError, StoreUnavailableError];

/** What to tell whoever ran the command. Undefined for a bug, which keeps its stack. */
export function describeFailure(error: unknown): Failure | undefined {
  if (!(error instanceof Error)) return undefined;
  const { message } = error;
  if (error instanceof CommandError) return { message, exitCode: error.exitCode };
  if (error instanceof SetupError) return { message, exitCode: EXIT.settings };
  if (error instanceof Sqlite.SqliteError) {
    const advice = 'Check that this user may write to DATA_DIR, and that its disk has room.';
    return { message: `The database failed: ${message}. ${advice}`, exitCode: EXIT.failed };
  }
  const isExplained = 'syscall' in error || EXPLAINED.some((kind) => error instanceof kind);
  return isExplained ? { message, exitCode: EXIT.failed } : undefined;
}
