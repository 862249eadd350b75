import { patchNode } from './patch.js';

const REQUEST_TIMEOUT_MS = 15000;
const TOAST_DURATION_MS = 5000;
let toastTimer;

export function showToast(text) {
  const toast = document.getElementById('toast');
  toast.textContent = text;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

/** Returns the parsed response, or null when the request fails. A `body` makes it a POST. */
export async function fetchPage(url, body) {
  try {
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      body,
      signal: AbortSignal.timeout?.(REQUEST_TIMEOUT_MS),
    });
    return new DOMParser().parseFromString(await response.text(), 'text/html');
  } catch {
    return null;
  }
}

/** Returns the content version of a list page, and NaN for any other page. */
export function getVersion(page) {
  return Number(page?.getElementById('list')?.dataset.version);
}

export function getErrorText(page) {
  return (
    page?.getElementById('notice-text')?.textContent ??
    document.body.dataset.offlineText
  );
}

/** Applies a list page, unless a newer one is on display, and keeps the visible cards in position. */
export function applyListPage(page) {
  if (getVersion(page) < getVersion(document)) {
    return;
  }
  [...page.querySelectorAll('.card.is-reserved')]
    .map(({ id }) => document.getElementById(id))
    .filter(card => card?.matches(':not(.is-reserved)'))
    .forEach(card => card.toggleAttribute('data-pinned', true));
  // A partial page has only the changed cards and no CSS, and removes no card.
  const isPartial = page.querySelector('[data-partial]') !== null;
  const anchor = [...document.querySelectorAll('.card')].find(
    card =>
      card.getBoundingClientRect().bottom > 0 &&
      (isPartial || page.getElementById(card.id)),
  );
  const anchorTop = anchor?.getBoundingClientRect().top;

  document.title = page.title;
  // Assigning even the same language restyles every card.
  if (document.documentElement.lang !== page.documentElement.lang) {
    document.documentElement.lang = page.documentElement.lang;
  }
  if (!isPartial) {
    patchNode(document.getElementById('style'), page.getElementById('style'));
  }
  patchNode(document.getElementById('page'), page.getElementById('page'));

  // Not every browser anchors the scroll position by itself.
  if (anchor && window.scrollY > 0) {
    window.scrollBy(0, anchor.getBoundingClientRect().top - anchorTop);
  }
}
