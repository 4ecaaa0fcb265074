import { INVITE_CODE_LENGTH } from '@fridgeside/shared/limits';
import { LINK_SCHEME } from '../config';
import { parseWebUrl } from './serverAddress';

const PATH_SOURCE = `app/join/([a-z\\d]{${INVITE_CODE_LENGTH}})(?![a-z\\d])`;
const WEB_LINK_PATTERN = new RegExp(`(https?://[^\\s/?#]+)/${PATH_SOURCE}`, 'i');
const APP_LINK_PATTERN = new RegExp(`${LINK_SCHEME}:/+${PATH_SOURCE}/?(?:\\?([^\\s#]*))?`, 'i');

/** A code is valid only on the server that issued it, and is sent to no other. */
export interface InviteReference {
  code: string;
  serverUrl: string;
}

export function buildWebInviteLink({ code, serverUrl }: InviteReference): string {
  return `${serverUrl}/app/join/${code}`;
}

export function buildAppInviteLink({ code, serverUrl }: InviteReference): string {
  return `${LINK_SCHEME}://app/join/${code}?server=${encodeURIComponent(serverUrl)}`;
}

function buildReference(code: string, serverAddress: string): InviteReference | null {
  const url = parseWebUrl(serverAddress);
  return url && { code: code.toUpperCase(), serverUrl: url.origin };
}

/** Finds a web or app link anywhere in `text`. An app link without a server belongs to currentServerUrl. */
export function findInviteLink(text: string, currentServerUrl: string): InviteReference | null {
  const [, appCode, query] = APP_LINK_PATTERN.exec(text) ?? [];
  if (appCode) return buildReference(appCode, new URLSearchParams(query).get('server') ?? currentServerUrl);
  const [, origin, webCode] = WEB_LINK_PATTERN.exec(text) ?? [];
  return origin && webCode ? buildReference(webCode, origin) : null;
}
