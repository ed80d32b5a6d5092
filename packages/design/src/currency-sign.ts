/** Arabic puts the sign last, where "US$" would show as "$US" without a left-to-right mark. */
export function keepSignWhole(price: string): string {
  return price.startsWith('\u200f') ? price.replace(/[A-Z][$£¥]$/, '$&\u200e') : price;
}
