import { STATUS_CODES } from 'node:http';

const NAMES: Record<number, string> = { 404: 'not_found', 409: 'conflict' };

/** A refusal on the REST subset. It serialises as Sync Gateway's do. */
export class RestError extends Error {
  constructor(
    readonly statusCode: number,
    reason: string,
  ) {
    super(reason);
  }

  get body(): { error?: string; reason: string } {
    return { error: NAMES[this.statusCode] ?? STATUS_CODES[this.statusCode], reason: this.message };
  }
}
