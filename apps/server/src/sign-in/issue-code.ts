import { index, ok, refuse } from '@junk-market/domain';
import type { IssuedCode } from '@junk-market/domain/api/sign-in';
import { type CodePurpose, codeLink, SIGN_IN_CODES } from '@junk-market/domain/sign-in/codes';
import type { Market } from '../market';
import type { SignInHandler } from './handler';

export async function issueCode(
  { codes, origin }: Market,
  purpose: CodePurpose,
  ownerId: string,
): Promise<IssuedCode> {
  const issued = await codes.issue({ purpose, ownerId }, SIGN_IN_CODES[purpose]);
  return { ...issued, link: codeLink(origin, issued.code) };
}

/** Undefined once the market has an operator. */
export async function firstOperatorLink(market: Market): Promise<string | undefined> {
  if ((await market.accounts.readIndex(index.operators)).length > 0) return undefined;
  return (await issueCode(market, 'firstOperator', 'market')).link;
}

export const newCode: SignInHandler<'newCode'> = async (market, { account }, { purpose }) =>
  purpose === 'recovery' && account.isOperator
    ? refuse('operatorRecovery')
    : ok(await issueCode(market, purpose, account.id));

export const cancelCode: SignInHandler<'cancelCode'> = async ({ codes }, { account }, input) => {
  await codes.cancel([{ purpose: input.purpose, ownerId: account.id }]);
  return ok({});
};
