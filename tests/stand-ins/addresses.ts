/** Made-up addresses around the sample neighbourhood. */
export const ADDRESSES = [
  { number: '12', street: 'Market Street', lat: 13.7563, lng: 100.5018 },
  { number: '48', street: 'Market Lane', lat: 13.7601, lng: 100.4972 },
  { number: '7', street: 'Canal Road', lat: 13.7512, lng: 100.5093 },
  { number: '230', street: 'Station Road', lat: 13.7655, lng: 100.5121 },
  { number: '5', street: 'Orchard Way', lat: 13.7448, lng: 100.4931 },
].map((address) => ({
  ...address,
  city: 'Sampletown',
  text: `${address.number} ${address.street}, Sampletown`,
}));

/** About 500 m. */
const REACH_DEGREES = 0.005;

export function addressesMatching(text: string) {
  const words = text.toLowerCase().split(/[\s,]+/);
  return ADDRESSES.filter((address) =>
    words.every((word) => address.text.toLowerCase().includes(word)),
  );
}

export function addressNear(lat: number, lng: number) {
  return ADDRESSES.find(
    (address) => Math.hypot(address.lat - lat, address.lng - lng) < REACH_DEGREES,
  );
}
