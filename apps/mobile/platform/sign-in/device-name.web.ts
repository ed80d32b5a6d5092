// Each list is in the order of trying, since a browser also names those that it imitates.
const SYSTEMS = ['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux'];
const BROWSERS = {
  Edge: /Edg/,
  Opera: /OPR/,
  Samsung: /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};

export function deviceName(): string {
  const { userAgent } = navigator;
  const system = SYSTEMS.find((name) => userAgent.includes(name));
  const [browser] = Object.entries(BROWSERS).find(([, mark]) => mark.test(userAgent)) ?? [];
  return [system, browser].filter(Boolean).join(' · ') || 'Web';
}
