// A UPI ID, a PromptPay number or a Pix key, as a person types it.
import { z } from 'zod';
import { sum } from '../money/arithmetic';
import { ok, type Result, refuse } from '../refusal';
import type { TransferScheme } from './schemes';

const PIX_KEY_LENGTH = 77;

/** The remainder by 11 of a weighted sum, with weights from 2 at the right up to `topWeight`. */
function remainderOf(text: string, topWeight: number): number {
  const weighted = [...text]
    .reverse()
    .map((mark, place) => (mark.charCodeAt(0) - 48) * (2 + (place % (topWeight - 1))));
  return sum(weighted) % 11;
}

function isThaiId(text: string): boolean {
  return (
    /^\d{13}$/.test(text) && `${(11 - remainderOf(text.slice(0, -1), 13)) % 10}` === text.at(-1)
  );
}

/** Brazil's numbers for people (CPF) and firms (CNPJ) end in two check digits. */
function hasCheckDigits(text: string, topWeight: number): boolean {
  return [-2, -1].every((place) => {
    const remainder = remainderOf(text.slice(0, place), topWeight);
    return `${remainder < 2 ? 0 : 11 - remainder}` === text.at(place);
  });
}

function promptPayId(typed: string): Result<string> {
  const digits = typed.replace(/[\s().-]/g, '').replace(/^(\+|00)?660?(?=\d{9}$)/, '0');
  const isPhoneOrWallet = /^(0[689]\d{8}|\d{15})$/.test(digits);
  return isPhoneOrWallet || isThaiId(digits) ? ok(digits) : refuse('promptPayInvalid');
}

function upiId(typed: string): Result<string> {
  const isValid = /^[\w.-]{2,}@[a-z][a-z\d]+(\.ifsc\.npci)?$/i.test(typed);
  return isValid ? ok(typed.toLowerCase()) : refuse('upiInvalid');
}

function pixKey(typed: string): Result<string> {
  const isText = z.email().max(PIX_KEY_LENGTH).or(z.guid()).safeParse(typed).success;
  if (isText) return ok(typed.toLowerCase());
  const plain = typed.replace(/[\s()./-]/g, '').toUpperCase();
  if (/^[\dA-Z]{12}\d\d$/.test(plain) && hasCheckDigits(plain, 9)) return ok(plain);
  const phone = /^(?:\+?55)?([1-9]{2}9\d{8})$/.exec(plain)?.[1];
  const isCpf = /^\d{11}$/.test(plain) && hasCheckDigits(plain, 11);
  // Eleven digits can be both, and would then name two different people. Only a CPF has dots.
  if (isCpf && phone && !/[.(]/.test(typed)) return refuse('pixAmbiguous');
  if (isCpf && !typed.includes('(')) return ok(plain);
  return phone ? ok(`+55${phone}`) : refuse('pixInvalid');
}

const READERS = { upi: upiId, promptPay: promptPayId, pix: pixKey };

/** The id as its scheme writes it. */
export function parseTransferId(scheme: TransferScheme, typed: string): Result<string> {
  return READERS[scheme](typed.trim());
}
