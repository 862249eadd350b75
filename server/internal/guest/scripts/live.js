import { refreshDialog, scheduleReload } from './dialog.js';
import { applyListPage, fetchPage, getVersion } from './page.js';

const RETRY_DELAY_MS = 2000;
// The server repeats the version every 25 seconds, so a longer silence is a dead connection.
const STREAM_TIMEOUT_MS = 60000;

let eventSource;
let reconnectTimer;
let isRefreshing = false;
let isStale = false;

async function refreshList() {
  isStale = true;
  if (isRefreshing) {
    return;
  }
  isRefreshing = true;
  while (isStale) {
    isStale = false;
    const { revision } = document.getElementById('list').dataset;
    const page = await fetchPage(`${location.pathname}?since=${revision}`);
    if (getVersion(page) >= 0) {
      applyListPage(page);
      await refreshDialog();
    } else if (page?.querySelector('#gate, #not-found, #member')) {
      scheduleReload();
    } else {
      scheduleReconnect(RETRY_DELAY_MS);
    }
  }
  isRefreshing = false;
}

function scheduleReconnect(delayMs) {
  clearTimeout(reconnectTimer);
  reconnectTimer = setTimeout(connect, delayMs);
}

function disconnect() {
  clearTimeout(reconnectTimer);
  eventSource?.close();
}

/** Opens the stream, whose first message is the current version. A hidden tab holds no connection. */
function connect() {
  disconnect();
  if (document.hidden) {
    return;
  }
  eventSource = new EventSource(document.getElementById('list').dataset.events);
  eventSource.onmessage = ({ data }) => {
    scheduleReconnect(STREAM_TIMEOUT_MS);
    if (Number(data) !== getVersion(document)) {
      refreshList();
    }
  };
  eventSource.onerror = ({ target }) => {
    // CLOSED means that the server refused the stream: the list may be locked or gone.
    if (target.readyState === EventSource.CLOSED) {
      refreshList();
    }
    target.close();
    scheduleReconnect(RETRY_DELAY_MS * (1 + Math.random()));
  };
}

export function startLiveUpdates() {
  document.addEventListener('visibilitychange', connect);
  window.addEventListener('online', connect);
  window.addEventListener('pageshow', event => event.persisted && connect());
  window.addEventListener('pagehide', disconnect);
  connect();
}
