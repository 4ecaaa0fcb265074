// Ordered from the most specific token, because user agents name their ancestors too.
const BROWSER_NAMES = {
  Edg: 'Edge',
  Firefox: 'Firefox',
  FxiOS: 'Firefox',
  Chrome: 'Chrome',
  CriOS: 'Chrome',
  Safari: 'Safari',
};
const SYSTEM_NAMES = {
  iPhone: 'iPhone',
  iPad: 'iPad',
  Android: 'Android',
  Windows: 'Windows',
  CrOS: 'ChromeOS',
  Macintosh: 'Mac',
  Linux: 'Linux',
};

function findName(namesByToken: Record<string, string>, userAgent: string): string | undefined {
  return Object.entries(namesByToken).find(([token]) => userAgent.includes(token))?.[1];
}

export function describeBrowser(userAgent: string): string {
  const browserName = findName(BROWSER_NAMES, userAgent) ?? 'Browser';
  const systemName = findName(SYSTEM_NAMES, userAgent);
  return systemName ? `${browserName} on ${systemName}` : browserName;
}
