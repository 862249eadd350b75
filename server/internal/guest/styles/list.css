.greeting {
  max-width: 40rem;
  margin: 0 auto;
  padding: 1rem 1rem 1.75rem;
  font-size: 1.0625rem;
  line-height: 1.6;
  text-align: center;
  white-space: pre-line;
  text-wrap: pretty;
}
.greeting::after {
  content: '';
  display: block;
  width: 3rem;
  height: 1px;
  margin: 1.25rem auto 0;
  background: var(--accent-color);
}

.banner,
.panel {
  margin-bottom: 0.75rem;
  border-radius: var(--radius);
  background: #fff;
  box-shadow: var(--shadow);
}
.banner {
  display: flex;
  gap: 0.75rem;
  padding: 1rem;
  border: 1.5px solid var(--accent-color);
}
.banner h2 {
  font-size: 1.0625rem;
}
.banner .hint {
  margin-top: -0.5rem;
}
.banner > .icon,
summary > .icon:first-child {
  color: var(--accent-color);
}
summary {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 3.375rem;
  padding: 0.5rem 1rem;
  border-radius: var(--radius);
  font-weight: 600;
  list-style: none;
}
summary::-webkit-details-marker {
  display: none;
}
summary span {
  flex: 1;
}
[open] > summary > .icon:last-child {
  rotate: 180deg;
}
.count {
  min-width: 1.5rem;
  padding: 0 0.375rem;
  border-radius: 1rem;
  color: #fff;
  background: var(--accent-color);
  font-size: 0.875rem;
  line-height: 1.5rem;
  text-align: center;
}
.panel-body,
.reservations {
  display: grid;
  gap: 1rem;
}
.panel-body {
  padding: 1rem;
}
.panel .panel-body {
  padding-top: 0.25rem;
}
.panel-body > .note {
  font-size: 1rem;
}
.reservation {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 0.5rem 0.75rem;
}
.reservation-text {
  flex: 1 1 7rem;
}
.reservation .name {
  font-weight: 600;
}
.is-removed .name {
  color: var(--muted-color);
  text-decoration: line-through;
}
.removed,
.closed {
  color: var(--error-color);
  font-size: 0.875rem;
}

@media (min-width: 44em) {
  main.wide {
    padding: 1.5rem 1.5rem 0;
  }
  .greeting {
    padding-bottom: 2rem;
    font-size: 1.1875rem;
  }
  #bank .panel-body {
    grid-template-columns: 1fr 1fr;
    column-gap: 3rem;
  }
  #bank .note {
    grid-column: 1/-1;
  }
}
