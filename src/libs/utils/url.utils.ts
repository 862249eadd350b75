import { removeInvisibleMarks } from './text.utils';

// React Native's URL class validates nothing, so these functions do not use it.
const HOST_LABEL = '[a-z0-9\\u00c0-\\u024f_-]+';
const WEB_URL = new RegExp(
  `^(?:(https?)://)?(${HOST_LABEL}(?:\\.${HOST_LABEL})*)(:\\d{1,5})?(/[^?#]*)?(\\?[^#]*)?(#.*)?$`,
  'i',
);
const TOP_LEVEL_DOMAIN = /\.[a-z]{2,}$/;
const URL_IN_TEXT = [/https?:\/\/[^\s<>"„“”«»]+/i, /\bwww\.[^\s<>"„“”«»]+/i];
const TRAILING_PUNCTUATION = ".,;:!?…'’";
const TRACKING_PARAMETER =
  /^(?:utm_[^=]*|fbclid|gclid|gbraid|wbraid|gad_source|msclkid|srsltid|igshid|mc_[ce]id)(?:=|$)/i;

interface UrlParts {
  scheme: string;
  hostname: string;
  port: string;
  path: string;
  query: string;
  fragment: string;
}

function splitUrl(text: string): UrlParts | null {
  const trimmedText = removeInvisibleMarks(text).trim();
  const match = /\s/.test(trimmedText) ? null : WEB_URL.exec(trimmedText);
  if (!match) {
    return null;
  }
  const [, scheme, host, port = '', path = '', query = '', fragment = ''] =
    match;
  const hostname = host.toLowerCase();
  // The server, too, refuses a host that has neither a dot nor a port.
  const isValidHost = scheme
    ? hostname.includes('.') || port !== ''
    : TOP_LEVEL_DOMAIN.test(hostname);
  if (!isValidHost) {
    return null;
  }
  return {
    scheme: (scheme ?? 'https').toLowerCase(),
    hostname,
    port,
    path,
    query,
    fragment,
  };
}

/** Returns an http(s) URL, adding `https://` to a bare address. Any other scheme gives null. */
export function normalizeUrl(text: string): string | null {
  const parts = splitUrl(text);
  if (!parts) {
    return null;
  }
  const { scheme, hostname, port, path, query, fragment } = parts;
  return `${scheme}://${hostname}${port}${path}${query}${fragment}`;
}

/** Keeps closing brackets when `url` has an opening one, as in `/Teapot_(blue)`. */
function trimPunctuation(url: string): string {
  let endIndex = url.length;
  const hasOpeningBracket = /[([]/.test(url);
  const punctuation = TRAILING_PUNCTUATION + (hasOpeningBracket ? '' : ')]');
  while (endIndex > 0 && punctuation.includes(url[endIndex - 1])) {
    endIndex -= 1;
  }
  return url.slice(0, endIndex);
}

/** Finds the first link in shared or pasted text, without the punctuation of the sentence around it. */
export function extractUrl(text: string): string | null {
  const matches = URL_IN_TEXT.map(pattern => pattern.exec(text)?.[0]);
  return normalizeUrl(trimPunctuation(matches.find(Boolean) ?? text.trim()));
}

/** Returns the host name without `www.`. */
export function getHostname(url: string): string | null {
  return splitUrl(url)?.hostname.replace(/^www\./, '') ?? null;
}

function getComparisonKey(url: string): string {
  const parts = splitUrl(url);
  if (!parts) {
    return url;
  }
  const parameters = parts.query
    .slice(1)
    .split('&')
    .filter(parameter => parameter && !TRACKING_PARAMETER.test(parameter))
    .sort();
  // A single-page shop names the product in a fragment such as `#/p/1`.
  const route = /^#[!/]/.test(parts.fragment) ? parts.fragment : '';
  const path = parts.path.replace(/\/$/, '');
  return `${getHostname(url)}${parts.port}${path}?${parameters.join('&')}${route}`;
}

/** Ignores the scheme, `www.`, a trailing slash, an anchor, tracking parameters and parameter order. */
export function isSameLink(first: string, second: string): boolean {
  return getComparisonKey(first) === getComparisonKey(second);
}
