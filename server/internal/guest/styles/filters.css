.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.625rem 2rem;
  margin-bottom: 0.75rem;
}
#filters {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  max-width: 100%;
}
.chip,
.select-chip {
  position: relative;
  display: flex;
  align-items: center;
}
.chip,
.select-chip select {
  min-height: 2.75rem;
  padding: 0 0.9375rem;
  border: 1px solid #cfccc6;
  border-radius: 2rem;
  background: #fff;
  font-size: 0.9375rem;
  font-weight: 500;
}
.chip input {
  position: absolute;
  inset: -1px;
  width: auto;
  height: auto;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}
.select-chip select {
  max-width: 100%;
  padding-right: 2rem;
  appearance: none;
  field-sizing: content;
}
.select-chip option {
  color: var(--text-color);
  background: #fff;
}
.select-chip .icon {
  position: absolute;
  right: 0.75rem;
  width: 1rem;
  stroke-width: 2.4;
  pointer-events: none;
}
.select-chip:has(:checked:not([value=''])) {
  color: #fff;
}
.chip:has(:checked),
.select-chip:has(:checked:not([value=''])) select {
  color: #fff;
  background: var(--accent-color);
  border-color: var(--accent-color);
}
.status {
  display: grid;
  align-items: center;
  color: var(--muted-color);
  font-size: 0.875rem;
}
.status p {
  grid-area: 1/1;
}
.status-complete {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  color: var(--accent-color);
  font-weight: 600;
}
.status:not(.is-complete) .status-complete,
.is-complete .status-open {
  visibility: hidden;
}

/* The filters are CSS, so they need no script. A pinned card was reserved while it was on display.
   :has() is on the toolbar, because on an ancestor of the cards it restyles them all at each change. */
.toolbar:has(#available-only:checked) + #cards .is-reserved:not([data-pinned]) {
  display: none;
}
#no-match {
  display: none;
}
.toolbar:has(#available-only:checked):not(
    :has(+ #cards > :is(:not(.is-reserved), [data-pinned]))
  )
  ~ #no-match {
  display: grid;
}

@media (max-width: 24.3em) {
  #filters {
    gap: 0.375rem;
  }
  .chip,
  .select-chip select {
    padding-left: 0.6875rem;
    font-size: 0.875rem;
  }
  .chip {
    justify-content: center;
    min-width: 2.75rem;
    padding-right: 0.6875rem;
  }
}
@media (min-width: 44em) {
  .toolbar {
    margin: 1.25rem 0;
  }
  .status {
    justify-items: end;
  }
}
