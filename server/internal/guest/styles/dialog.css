dialog {
  position: fixed;
  z-index: 1;
  inset: auto 0 0;
  width: 100%;
  max-width: none;
  max-height: calc(100% - 1rem);
  padding: 0 0 env(safe-area-inset-bottom);
  overflow-y: auto;
  overscroll-behavior: contain;
  border: 0;
  border-radius: 1.5rem 1.5rem 0 0;
  color: inherit;
  background: #fff;
}
dialog::backdrop {
  background: #0008;
}
html:not(.has-script) dialog {
  box-shadow: 0 0 0 100vmax #0008;
}
@media (hover: none) {
  html:has(dialog:modal) {
    overflow: hidden;
  }
}
/* The second tap of a double tap on Done must not reach the Cancel button beneath it. */
#page:has(+ dialog:not([open]) > .confirmation) {
  animation: ignore-taps 0.4s;
}
@keyframes ignore-taps {
  from,
  to {
    pointer-events: none;
  }
}
.sheet {
  display: grid;
  gap: 1rem;
  padding: 1.25rem 1rem;
}
.sheet-header {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  text-align: left;
}
.sheet-heading {
  flex: 1;
}
.sheet-heading h2 {
  font-size: 1.25rem;
  line-height: 1.2;
}
.sheet-heading h3 {
  font-size: 1.0625rem;
}
.sheet .hint.is-centered {
  margin-top: -0.25rem;
}
#sheet-alert:empty {
  position: absolute;
}
#sheet-alert:not(:empty) {
  padding: 0.75rem 1rem;
  border-radius: var(--control-radius);
  color: #8c1d18;
  background: #fdecea;
  font-weight: 600;
}
#sheet-alert a {
  display: inline-block;
  margin-bottom: -0.625rem;
  padding: 0.625rem 0;
}

.confirmation {
  padding-top: 1.75rem;
  gap: 0.75rem;
  text-align: center;
}
.confirmation h2 {
  font-size: 1.75rem;
  outline: 0;
}
.confirmation .thanks {
  margin-top: -0.375rem;
  text-wrap: balance;
  color: var(--muted-color);
}
.confirmation .sheet-header {
  margin: 0.25rem 0;
  padding: 0.5rem;
  border: 1px solid var(--border-color);
  border-radius: var(--control-radius);
}
.confirmation .private-link {
  margin-top: 0.5rem;
}
.seal {
  display: grid;
  place-items: center;
  justify-self: center;
  width: 4rem;
  height: 4rem;
  border-radius: 50%;
  color: #fff;
  background: var(--accent-color);
  box-shadow: 0 0 0 0.5rem var(--tint-color);
  font-size: 1.375rem;
}

@media (min-width: 36em) {
  dialog {
    inset: 0;
    width: 29rem;
    margin: auto;
    border-radius: 1.25rem;
  }
  .sheet {
    padding: 1.5rem;
  }
}
@media (prefers-reduced-motion: no-preference) {
  dialog[open] {
    animation: slide-in 0.22s ease-out;
  }
  .seal {
    animation: scale-in 0.4s cubic-bezier(0.3, 1.6, 0.6, 1);
  }
}
@keyframes slide-in {
  from {
    translate: 0 2.5rem;
  }
}
@keyframes scale-in {
  from {
    scale: 0.3;
  }
}
