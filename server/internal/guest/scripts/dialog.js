import {
  applyListPage,
  fetchPage,
  getErrorText,
  getVersion,
  showToast,
} from './page.js';
import { patchChildren } from './patch.js';

const dialog = document.querySelector('dialog');
let isSubmitting = false;
let submissionCount = 0;

function openDialog() {
  if (!dialog.open) {
    dialog.showModal();
  }
  const nameInput = dialog.querySelector('#guest-name');
  const target =
    dialog.querySelector('[aria-invalid]') ??
    (nameInput?.value === '' ? nameInput : null) ??
    dialog.querySelector('#confirm, #sheet-title');
  target.focus();
  dialog
    .querySelector('#sheet-alert:not(:empty)')
    ?.scrollIntoView({ block: 'nearest' });
}

function showError(page) {
  const alert = dialog.open && dialog.querySelector('#sheet-alert');
  if (alert) {
    alert.textContent = getErrorText(page);
    alert.scrollIntoView({ block: 'nearest' });
  } else {
    showToast(getErrorText(page));
  }
}

/** Shows a response: the list, a reserve form, or the list with a confirmation. */
function applyResponse(page) {
  if (getVersion(page) >= 0) {
    applyListPage(page);
  }
  patchChildren(dialog, page.getElementById('dialog'));
}

async function submitForm(event) {
  const { target: form, submitter } = event;
  if ((submitter?.formMethod || form.method) === 'dialog') {
    return;
  }
  event.preventDefault();
  if (isSubmitting) {
    return;
  }
  const fields = new URLSearchParams(new FormData(form));
  const isOpening = submitter?.name === 'itemId';
  if (isOpening) {
    fields.set('itemId', submitter.value);
  }
  const action = submitter?.getAttribute('formaction') ?? form.action;

  const initialVersion = getVersion(document);
  isSubmitting = true;
  submissionCount += 1;
  submitter?.toggleAttribute('data-busy', true);
  const page = await (isOpening
    ? fetchPage(`${action}?${fields}`)
    : fetchPage(action, fields));
  submitter?.removeAttribute('data-busy');
  isSubmitting = false;

  if (!page?.getElementById('dialog')) {
    showError(page);
    return;
  }
  applyResponse(page);
  if (dialog.firstElementChild) {
    openDialog();
    if (getVersion(document) !== initialVersion) {
      refreshDialog();
    }
  } else {
    dialog.close();
    showToast(page.getElementById('toast').textContent);
  }
}

/** Reloads the open reserve form, which then tells what happened to its gift. */
export async function refreshDialog() {
  const form = dialog.open && dialog.querySelector('[id^=reserve-]');
  if (!form || isSubmitting) {
    return;
  }
  const initialSubmissionCount = submissionCount;
  const url = new URL(form.action);
  for (const name of ['itemId', 'reservationId', 'quantity']) {
    url.searchParams.set(name, form.elements[name]?.value ?? '');
  }
  const page = await fetchPage(url);
  if (!page || submissionCount !== initialSubmissionCount) {
    return;
  }
  if (!page.querySelector('#dialog > *')) {
    showError(page);
    return;
  }
  applyResponse(page);
  // A confirmation replaces the form when the submission succeeded but its response was lost.
  if (!form.isConnected) {
    openDialog();
  }
}

/** Reloads the page, but not before the guest has closed the dialog. */
export function scheduleReload() {
  if (dialog.open) {
    dialog.addEventListener('close', () => location.reload());
  } else {
    location.reload();
  }
}

export function startDialog() {
  document.addEventListener('submit', submitForm);
  dialog.addEventListener('click', event => {
    // The second click of a double click on Reserve lands on the backdrop.
    const isBackdropClick = event.target === dialog && event.detail === 1;
    if (isBackdropClick || event.target.closest('[data-close]')) {
      event.preventDefault();
      dialog.close();
    }
  });
  if (dialog.open) {
    dialog.close();
    openDialog();
  }
}
