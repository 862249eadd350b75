import { extractUrl } from './url.utils';

export type IncomingLink =
  | { type: 'share'; text: string; url: string | null }
  | { type: 'invite'; token: string };

const SHARE_LINK = /^[\w+.-]+:\/\/share\/?\?(?:[^#]*?&)?text=([^&#]*)/;
const INVITE_LINK = /^[\w+.-]+:\/\/(?:[^?#]+\/)?invites\/([\w-]+)\/?(?:[?#]|$)/;

function decodeText(encodedText: string): string {
  try {
    return decodeURIComponent(encodedText);
  } catch {
    // A malformed escape does not hide a link that is readable as it is.
    return encodedText;
  }
}

/** Parses a link of `IncomingLinks`. Returns null for any other link. */
export function parseIncomingLink(url: string): IncomingLink | null {
  const shareMatch = SHARE_LINK.exec(url);
  if (shareMatch) {
    const text = decodeText(shareMatch[1]);
    return { type: 'share', text, url: extractUrl(text) };
  }
  const inviteMatch = INVITE_LINK.exec(url);
  return inviteMatch && { type: 'invite', token: inviteMatch[1] };
}
