import type { StoreAdapters } from '../api/adapters';
import { BackendError } from '../api/errors';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const LOCAL_HOSTNAME_PATTERNS = [
  /^(10\.\d+|127\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  /^\[(::1|f[cde][\da-f]{2}:.*)\]$/,
  /^[\w-]+$/,
  /\.(local|lan|internal|home\.arpa)$/,
];

/** Returns null unless `text` is an http or https URL without credentials. */
export function parseWebUrl(text: string): URL | null {
  try {
    const url = new URL(text);
    return /^https?:$/.test(url.protocol) && !url.username && !url.password ? url : null;
  } catch {
    return null;
  }
}

export function getServerHost(serverUrl: string): string {
  return new URL(serverUrl).host;
}

/**
 * Lists the origins that a typed address can mean, in the order to try them. Without a scheme, http is
 * a candidate only on a local network, so that blocking https cannot downgrade a public server.
 */
export function listCandidateOrigins(typedAddress: string): string[] {
  const address = typedAddress.normalize('NFKC').trim();
  const hasScheme = SCHEME_PATTERN.test(address);
  const url = parseWebUrl(hasScheme ? address : `https://${address}`);
  if (!url) return [];
  const isLocal = LOCAL_HOSTNAME_PATTERNS.some((pattern) => pattern.test(url.hostname));
  return isLocal && !hasScheme ? [url.origin, new URL(`http://${address}`).origin] : [url.origin];
}

/** Returns the first origin at which a Fridgeside server responds, or null. No token is sent. */
export async function findRespondingServer(
  origins: string[],
  connectBackend: StoreAdapters['connectBackend'],
): Promise<string | null> {
  for (const serverUrl of origins) {
    try {
      await connectBackend({ serverUrl, token: null }).checkHealth();
      return serverUrl;
    } catch (error) {
      // The API's own error, such as 503 while its database restarts, still identifies the server.
      if (error instanceof BackendError) return serverUrl;
    }
  }
  return null;
}
