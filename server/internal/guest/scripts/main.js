import { startDialog } from './dialog.js';
import { startLiveUpdates } from './live.js';
import { showToast } from './page.js';

const COPIED_DURATION_MS = 2000;

async function copyText(button) {
  const { copiedText, copyFailedText } = document.body.dataset;
  const label = button.textContent;
  button.setAttribute('aria-live', 'polite');
  try {
    await navigator.clipboard.writeText(button.dataset.copy);
  } catch {
    // In-app browsers may deny the clipboard; the prompt offers the text for manual copying.
    // eslint-disable-next-line no-alert
    window.prompt(copyFailedText, button.dataset.copy);
    return;
  }
  if (label !== copiedText) {
    button.textContent = copiedText;
    setTimeout(() => (button.textContent = label), COPIED_DURATION_MS);
  }
}

function stepQuantity(button) {
  const input = document.getElementById('quantity');
  const quantity = Number(input.value) + Number(button.dataset.step);
  input.value = Math.max(1, Math.min(quantity, Number(input.max)));
  clearFieldError(input);
}

/** Keeps the filter in the URL for reloads and Back, and drops the parameters of a finished action. */
function saveFilter() {
  const fields = [...new FormData(document.getElementById('list-form'))];
  const url = new URL(location.pathname, location.href);
  url.search = new URLSearchParams(
    fields.filter(([name, value]) => name !== 'slug' && value),
  );
  history.replaceState(null, '', url);
}

document.addEventListener('click', ({ target }) => {
  const button = target.closest('button');
  if (button?.dataset.copy) {
    copyText(button);
  } else if (button?.dataset.step) {
    stepQuantity(button);
  }
});

function clearFieldError(input) {
  input.removeAttribute('aria-invalid');
  input.closest('.field')?.querySelector('.field-error')?.remove();
}

document.addEventListener('input', ({ target }) => clearFieldError(target));

document.addEventListener('change', ({ target }) => {
  if (target.id === 'reveal-password') {
    document.getElementById('password').type = target.checked
      ? 'text'
      : 'password';
  } else if (target.closest('#filters')) {
    document
      .querySelectorAll('[data-pinned]')
      .forEach(card => card.removeAttribute('data-pinned'));
    saveFilter();
  }
});

showToast(document.getElementById('toast').textContent);
// A browser without <dialog> uses the plain forms.
if (
  document.getElementById('list')?.dataset.events &&
  window.HTMLDialogElement
) {
  if (/reserved=|cancelled=/.test(location.search)) {
    saveFilter();
  }
  startDialog();
  startLiveUpdates();
}
