/** The instant transfers whose codes can carry an amount. Each works in one currency. */
const SCHEMES = { INR: 'upi', THB: 'promptPay', BRL: 'pix' } as const;

export type TransferScheme = (typeof SCHEMES)[keyof typeof SCHEMES];

export function transferSchemeOf(currency: string): TransferScheme | undefined {
  return SCHEMES[currency as keyof typeof SCHEMES];
}
