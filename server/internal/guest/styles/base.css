:root {
  --text-color: #2a2a2a;
  --muted-color: #5f5f66;
  --border-color: #e4e2de;
  --error-color: #b3261e;
  --tint-color: color-mix(in srgb, var(--accent-color) 6%, #fff);
  --shadow: 0 0 0 1px #0000000a, 0 2px 10px #0000000d;
  --control-radius: min(var(--radius), 14px);
  color-scheme: only light;
  text-size-adjust: 100%;
  -webkit-text-size-adjust: 100%;
}
@supports (color: oklch(from red l c h)) {
  :root {
    --tint-color: oklch(from var(--accent-color) 0.965 0.014 h);
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font:
    1rem/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Inter,
    'Noto Sans',
    sans-serif;
  color: var(--text-color);
  background: var(--page-color);
  overflow-wrap: anywhere;
}
a {
  color: inherit;
  text-underline-offset: 0.18em;
}
button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
}
button,
summary,
select {
  cursor: pointer;
  touch-action: manipulation;
}
:focus-visible {
  outline: 3px solid var(--accent-color);
  outline-offset: 2px;
}
.sprite,
html:not(.has-script) .needs-script {
  display: none;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.icon {
  flex: none;
  width: 1.5em;
  height: 1.5em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

#page {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
}
main {
  flex: 1;
  width: 100%;
  margin: 0 auto;
  padding: 0.875rem max(0.875rem, env(safe-area-inset-right)) 0
    max(0.875rem, env(safe-area-inset-left));
}
.wide {
  max-width: 72rem;
}
.narrow {
  max-width: 34rem;
  padding-top: 1.5rem;
}

/* The minimum height fits most titles in either font, so the ornaments stay in position. */
.theme-hero {
  position: relative;
  display: grid;
  place-items: center;
  text-align: center;
  min-height: clamp(15rem, 26vw, 20rem);
  --title-size: clamp(1.875rem, 9.5vw, 4rem);
}
.title-medium {
  --title-size: clamp(1.625rem, 7.8vw, 3.5rem);
  min-height: clamp(17rem, 30vw, 22rem);
}
.title-long {
  --title-size: clamp(1.375rem, 6.2vw, 2.75rem);
  min-height: clamp(21rem, 32vw, 24rem);
}
.hero-text {
  max-width: 50rem;
  padding-top: 2.25rem;
}
/* The heading font can change the hero's height, and so the position of everything below it. */
.is-font-loading :is(.hero-text, .wide, .prose, footer) {
  visibility: hidden;
}
h1 {
  font: var(--heading-weight) var(--title-size) / 1.12 var(--heading-font);
  text-wrap: balance;
}
.eyebrow {
  margin-bottom: 0.5rem;
  font-size: 0.8125rem;
  font-weight: 500;
  letter-spacing: 0.2em;
  text-transform: uppercase;
}
.subtitle {
  margin-top: 0.5rem;
  font-size: clamp(1rem, 2vw, 1.125rem);
  letter-spacing: 0.02em;
}
.languages {
  position: absolute;
  top: 0;
  left: 50%;
  translate: -50%;
  display: flex;
}
.languages a {
  display: grid;
  place-items: center;
  min-width: 2.75rem;
  height: 2.75rem;
  font-size: 0.875rem;
  text-decoration: none;
}
.languages [aria-current] {
  font-weight: 700;
  text-decoration: underline;
  text-underline-offset: 0.4em;
}
.languages :focus-visible {
  outline-color: currentColor;
  outline-offset: -3px;
}

footer {
  display: grid;
  justify-items: center;
  padding: 3rem 1rem max(1rem, env(safe-area-inset-bottom));
  color: var(--muted-color);
  font-size: 0.875rem;
  text-align: center;
}
footer a {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 2.75rem;
}
.brand {
  color: var(--text-color);
  font-size: 1.0625rem;
  font-weight: 700;
  text-decoration: none;
}

.surface {
  background: #fff;
  border-radius: var(--radius);
  box-shadow: var(--shadow);
}
.hint,
.summary,
.note {
  color: var(--muted-color);
  font-size: 0.875rem;
}
.note {
  white-space: pre-line;
}
.is-centered {
  text-align: center;
}
