/** The smallest coin or note in everyday use, in minor units, where that is more than one. */
const SMALLEST: Record<number, string> = {
  5: 'AUD BRL CAD CHF ILS MYR SGD',
  10: 'CLP CNY HKD KRW NZD PEN ZAR',
  25: 'AED',
  50: 'DKK EGP MAD MXN',
  100: 'BDT CZK INR KES LKR NOK NPR PHP PKR PYG SEK THB TWD UGX UYU',
  500: 'HUF',
  1000: 'ARS NGN VND',
  5000: 'COP TZS',
  10000: 'IDR KHR',
};

/** What a new market rounds cash to, until its operator says otherwise. */
export function smallestCoin(currency: string): number {
  const found = Object.entries(SMALLEST).find(([, codes]) => codes.includes(currency));
  return Number(found?.[0] ?? 1);
}
