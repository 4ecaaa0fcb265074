export type CallApi = <Body = unknown>(method: string, path: string, body?: object) => Promise<Body>;

/** Returns a function that makes one request with `token`, and rejects unless the response is 2xx. */
export function createApiCaller(apiUrl: string, token: string): CallApi {
  return async (method, path, body) => {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const response = await fetch(apiUrl + path, { method, headers, body: body && JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text === '' ? undefined : JSON.parse(text);
  };
}
