/** The push services of Chrome and its relatives, Firefox, Safari and Edge. */
const HOSTS =
  /^(fcm\.googleapis\.com|updates\.push\.services\.mozilla\.com|([\w-]+\.)+(push\.apple|notify\.windows)\.com)$/;

/** Anyone can name an endpoint, so the server would otherwise post wherever it was told to. */
export function isPushEndpoint(endpoint: string, standInUrl?: string): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { protocol, host, origin, username, password } = new URL(endpoint);
  if (username || password) return false;
  // `host` includes any port but 443.
  return standInUrl
    ? origin === new URL(standInUrl).origin
    : protocol === 'https:' && HOSTS.test(host);
}
