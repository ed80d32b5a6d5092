/** The server's origin, with no slash at its end. A phone build gets it as a setting. */
export function serverUrl(): string {
  const address = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!address) throw new Error('This build has no EXPO_PUBLIC_SERVER_URL: see docs/phones.md.');
  return address.replace(/\/+$/, '');
}
