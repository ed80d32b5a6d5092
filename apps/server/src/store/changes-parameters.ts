import { z } from 'zod';

export const MOST_ROWS_PER_REPLY = 1000;
const DEFAULT_TIMEOUT_MS = 300_000;
const LONGEST_TIMEOUT_MS = 900_000;

const flag = z.stringbool().default(false);

/** As on Sync Gateway, zero asks for the most there is. */
const upTo = (most: number) =>
  z.coerce
    .number()
    .int()
    .nonnegative()
    .transform((value) => Math.min(value || most, most));

/** The query of `GET _changes`, as far as the REST subset goes. */
export const changesParameters = z.compile(
  z
    .object({
      feed: z.enum(['normal', 'longpoll']).default('normal'),
      since: z
        .string()
        .regex(/^(\d{1,15}::?){0,2}\d{1,15}$/, 'Invalid sequence')
        .default('0'),
      limit: upTo(MOST_ROWS_PER_REPLY).default(MOST_ROWS_PER_REPLY),
      timeout: upTo(LONGEST_TIMEOUT_MS).default(DEFAULT_TIMEOUT_MS),
      filter: z.literal('sync_gateway/bychannel').optional(),
      channels: z.string().optional(),
      include_docs: flag,
      active_only: flag,
      revocations: flag,
      /** Asks a gateway to wait for earlier writes. The embedded feed never lags. */
      request_plus: flag,
    })
    .refine(({ filter, channels }) => !filter || channels, "Missing 'channels' filter parameter"),
);
