// The text in a payment QR code. Pix and PromptPay both use EMV's merchant-presented format.
import { checksum, encode, tag, withCrcTag } from 'promptparse';
import { anyId } from 'promptparse/generate';
import type { TransferScheme } from './schemes';

const PIX = 'br.gov.bcb.pix';
const PROMPT_PAY = 'A000000677010111';

export interface Transfer {
  id: string;
  name: string;
  /** In minor units. Without it the payer types one. */
  amount?: number;
}

/** All three currencies have two decimals. */
const decimal = (amount: number) => (amount / 100).toFixed(2);

function upiCode({ id, name, amount }: Transfer): string {
  const am = amount ? `&am=${decimal(amount)}` : '';
  return `upi://pay?pa=${id}&pn=${encodeURIComponent(name)}${am}&cu=INR`;
}

function promptPayCode({ id, amount }: Transfer): string {
  const type = id.length === 10 ? 'MSISDN' : id.length === 13 ? 'NATID' : 'EWALLETID';
  return anyId({ type, target: id, amount: amount && amount / 100 });
}

// The format needs a name and a city in plain letters. Banks show the key's real owner instead.
function pixCode({ id, name, amount }: Transfer): string {
  const plainName = name
    .normalize('NFD')
    .replace(/[^A-Za-z ]/g, '')
    .trim()
    .slice(0, 25);
  const fields = [
    tag('00', '01'),
    tag('26', encode([tag('00', PIX), tag('01', id)])),
    tag('52', '0000'),
    tag('53', '986'),
    ...(amount ? [tag('54', decimal(amount))] : []),
    tag('58', 'BR'),
    tag('59', plainName || 'PIX'),
    tag('60', 'BRASILIA'),
    tag('62', encode([tag('05', '***')])),
  ];
  return withCrcTag(encode(fields), '63');
}

const WRITERS = { upi: upiCode, promptPay: promptPayCode, pix: pixCode };

export function transferCode(scheme: TransferScheme, transfer: Transfer): string {
  return WRITERS[scheme](transfer);
}

/** The library's own reader never ends on a negative length, and this text is anyone's. */
export function emvFields(text: string): Map<string, string> {
  const fields = new Map<string, string>();
  for (let rest = text; /^\d{4}/.test(rest); ) {
    const end = 4 + Number(rest.slice(2, 4));
    fields.set(rest.slice(0, 2), rest.slice(4, end));
    rest = rest.slice(end);
  }
  return fields;
}

/** The fields that name the payee under one scheme, if the code is whole. */
function emvAccount(text: string, scheme: string): Map<string, string> | undefined {
  if (checksum(text.slice(0, -4)) !== text.slice(-4).toUpperCase()) return undefined;
  const templates = [...emvFields(text).values()].map(emvFields);
  return templates.find((fields) => fields.get('00')?.toLowerCase() === scheme.toLowerCase());
}

/** Whom a code pays, as a person would type it. It has not been checked. */
export function idInCode(scheme: TransferScheme, text: string): string | undefined {
  if (scheme === 'upi') {
    return /^upi:\/\/pay\?(?:.*?&)??pa=([^&]+)/i.exec(text)?.[1]?.replace(/%40/, '@');
  }
  if (scheme === 'pix') {
    // In a code, eleven digits are always a CPF.
    const key = emvAccount(text, PIX)?.get('01');
    return key?.replace(/^(\d{3})(\d{3})(\d{3})(\d\d)$/, '$1.$2.$3-$4');
  }
  const account = emvAccount(text, PROMPT_PAY);
  return account?.get('01') ?? account?.get('02') ?? account?.get('03');
}
