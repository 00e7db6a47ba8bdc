export type ServerUrlResult =
  | { serverUrl: string; errorCode?: undefined }
  | { serverUrl?: undefined; errorCode: 'server_url_invalid' | 'server_url_insecure' };

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/**
 * Normalizes a typed or pasted address. HTTPS is assumed when the scheme is missing, and required
 * unless `allowsHttp` is set. A path is kept, since a server may be mounted under one.
 */
export function parseServerUrl(input: string, allowsHttp: boolean = __DEV__): ServerUrlResult {
  const text = input.trim();
  const url = parseUrl(SCHEME_PATTERN.test(text) ? text : `https://${text}`);
  // A user name usually means that an e-mail address was typed.
  if (!url || /\s/.test(text) || url.username || !['http:', 'https:'].includes(url.protocol)) {
    return { errorCode: 'server_url_invalid' };
  }
  if (url.protocol === 'http:' && !allowsHttp) {
    return { errorCode: 'server_url_insecure' };
  }
  return { serverUrl: url.origin.toLowerCase() + url.pathname.replace(/\/+$/, '') };
}

/** Omits the scheme only when it is the secure one. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
