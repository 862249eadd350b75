.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.25rem;
  min-height: 2.75rem;
  padding: 0.375rem 0.5rem;
  border: 1.5px solid var(--accent-color);
  border-radius: var(--radius);
  color: #fff;
  background: var(--accent-color);
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
}
.button.is-large {
  width: 100%;
  min-height: 3.25rem;
  font-size: 1.0625rem;
}
.button.is-outlined {
  color: var(--accent-color);
  background: #fff;
}
.button.is-muted {
  color: #5a5a60;
  background: #eeeeef;
  border-color: #eeeeef;
}
.button:disabled {
  opacity: 0.55;
}
.button:is(:disabled, [aria-disabled]) {
  cursor: default;
}
.icon-button {
  display: grid;
  place-items: center;
  flex: none;
  width: 2.75rem;
  height: 2.75rem;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
}
.text-button {
  min-height: 2.75rem;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent-color);
  font-weight: 600;
  text-align: left;
  text-decoration: underline;
  text-underline-offset: 0.18em;
}
:is(.button, .icon-button, .text-button, .reserve-more, .chip):active:not(
    :disabled,
    [aria-disabled]
  ) {
  filter: brightness(0.88);
}
[data-busy] {
  cursor: progress;
  opacity: 0.7;
}
@media (hover: hover) {
  .button:hover:not(:disabled, .is-muted, .is-outlined) {
    filter: brightness(1.15);
  }
  .is-outlined:hover,
  .icon-button:hover {
    background: var(--tint-color);
  }
}

.field {
  display: grid;
  gap: 0.375rem;
  width: 100%;
  text-align: left;
}
.field label {
  font-size: 0.9375rem;
  font-weight: 600;
}
.field :is(input, textarea) {
  width: 100%;
  min-height: 3.25rem;
  padding: 0.75rem 1rem;
  border: 1px solid #8e8e93;
  border-radius: var(--control-radius);
  background: var(--page-color);
  font-size: 1.0625rem;
}
.field :is(input, textarea):focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}
.field textarea {
  resize: vertical;
}
.field [aria-invalid] {
  border-color: var(--error-color);
  outline-color: var(--error-color);
}
.field-error {
  display: flex;
  gap: 0.375rem;
  color: var(--error-color);
  font-size: 0.9375rem;
  font-weight: 500;
}
.field-error .icon {
  width: 1.3em;
  height: 1.4em;
}
.checkbox {
  display: flex;
  align-items: center;
  justify-self: start;
  gap: 0.625rem;
  min-height: 2.75rem;
  margin: -0.625rem 0;
  font-size: 1rem;
}
.checkbox input {
  width: 1.5rem;
  height: 1.5rem;
  accent-color: var(--accent-color);
}
.stepper {
  position: relative;
}
.stepper input {
  text-align: center;
  font-weight: 600;
}
.has-script .stepper input {
  appearance: textfield;
}
.has-script .stepper ::-webkit-inner-spin-button {
  display: none;
}
.stepper button {
  position: absolute;
  top: 0;
  width: 4rem;
  height: 100%;
  border-radius: var(--control-radius);
  color: var(--accent-color);
}
.stepper .icon-button:hover {
  background: none;
}
#increase {
  right: 0;
}

.copy-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
  text-align: left;
}
.copy-row p {
  display: grid;
  flex: 1 1 9.5rem;
  justify-items: start;
}
.copy-row .label {
  color: var(--muted-color);
  font-size: 0.875rem;
}
.copy-row b {
  font-size: 1.1875rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  user-select: all;
  -webkit-user-select: all;
}
.copy-row .button,
.reservation .button {
  flex: none;
  min-width: 5.5rem;
  padding-inline: 0.75rem;
}
.private-link {
  padding-top: 1rem;
  border-top: 1px solid var(--border-color);
}
.private-link a {
  margin-block: -0.625rem;
  padding-block: 0.625rem;
  color: var(--accent-color);
  font-weight: 600;
}
