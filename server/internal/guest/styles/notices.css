.notice {
  display: grid;
  justify-items: center;
  align-content: start;
  gap: 1rem;
  padding: 2rem 1.5rem;
  text-align: center;
  font-size: 1.0625rem;
  text-wrap: pretty;
}
.notice > .icon {
  box-sizing: content-box;
  width: 2rem;
  height: 2rem;
  padding: 1.125rem;
  border-radius: 50%;
  color: var(--accent-color);
  background: var(--tint-color);
  stroke-width: 1.5;
}
.notice :is(h2, h3),
.prose h2,
.confirmation h2 {
  font: var(--heading-weight) 1.5rem/1.2 var(--heading-font);
  text-wrap: balance;
}
.notice :is(h2, h3) + p {
  margin-top: -0.5rem;
  color: var(--muted-color);
}
.features {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: 1rem;
  margin: 1rem 0;
}
.prose {
  padding: 1.5rem;
  line-height: 1.55;
}
.prose h2 {
  margin: 1.75rem 0 0.5rem;
  font-size: 1.25rem;
  color: var(--accent-color);
}

#toast {
  position: fixed;
  z-index: 2;
  left: 50%;
  bottom: max(1.5rem, env(safe-area-inset-bottom));
  translate: -50%;
  width: max-content;
  max-width: calc(100% - 2rem);
  pointer-events: none;
}
#toast:not(:empty) {
  padding: 0.875rem 1.25rem;
  border-radius: 0.75rem;
  color: #fff;
  background: var(--text-color);
  box-shadow: 0 6px 24px #0004;
}
html:not(.has-script) #toast {
  animation: hide 0s 6s forwards;
}
@keyframes hide {
  to {
    visibility: hidden;
  }
}
