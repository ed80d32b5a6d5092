// Limits on people who are not signed in, and so can be told apart only by their address.
import { DAY, MINUTE, type Result, refuse } from '@junk-market/domain';
import { SHORT_CODE_DIGITS } from '@junk-market/domain/sign-in/codes';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

/** For each server. One address may be a whole street, or a meeting on one hotspot. */
export const SIGN_IN_LIMITS = {
  signUpsPerAddress: { points: 200, ms: DAY },
  signUps: { points: 2000, ms: DAY },
  wrongCodesPerAddress: { points: 30, ms: 10 * MINUTE },
  /** Long codes are left out, so that guessers cannot keep people from using their cards. */
  wrongShortCodes: { points: 500, ms: 10 * MINUTE },
  callsPerAddress: { points: 1200, ms: MINUTE },
} as const;

type LimitName = keyof typeof SIGN_IN_LIMITS;
type Charge = [limit: LimitName, key: string];

/** One IPv6 customer has a whole network of addresses. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.toByteArray().slice(0, 8).join('.');
}

export class SignInLimits {
  private readonly limiters = Object.fromEntries(
    Object.entries(SIGN_IN_LIMITS).map(([name, { points, ms }]) => [
      name,
      new RateLimiterMemory({ points, duration: ms / 1000 }),
    ]),
  ) as Record<LimitName, RateLimiterMemory>;

  call<T>(network: string, work: () => Promise<Result<T>>): Promise<Result<T>> {
    return this.charge([['callsPerAddress', network]], work, () => true);
  }

  signUp<T>(network: string, work: () => Promise<Result<T>>): Promise<Result<T>> {
    const charges: Charge[] = [
      ['signUpsPerAddress', network],
      ['signUps', ''],
    ];
    return this.charge(charges, work, ({ ok }) => ok);
  }

  guess<T>(network: string, code: string, work: () => Promise<Result<T>>): Promise<Result<T>> {
    const charges: Charge[] = [['wrongCodesPerAddress', network]];
    if (code.length === SHORT_CODE_DIGITS) charges.push(['wrongShortCodes', '']);
    return this.charge(charges, work, (result) => !result.ok && result.code === 'codeUnknown');
  }

  /** Charges first and refunds after, so that calls made at once cannot pass a limit together. */
  private async charge<T>(
    [first, ...rest]: Charge[],
    work: () => Promise<Result<T>>,
    counts: (result: Result<T>) => boolean,
  ): Promise<Result<T>> {
    if (!first) return work();
    const [name, key] = first;
    const limiter = this.limiters[name];
    let counted = false;
    try {
      const spent = await limiter.consume(key).then(
        () => undefined,
        (state: RateLimiterRes) => state,
      );
      if (spent && SIGN_IN_LIMITS[name].ms === DAY) return refuse('tooManySignUps');
      if (spent) return refuse('rateLimited', { seconds: Math.ceil(spent.msBeforeNext / 1000) });
      const result = await this.charge(rest, work, counts);
      counted = counts(result);
      return result;
    } finally {
      if (!counted) await limiter.reward(key);
    }
  }
}
