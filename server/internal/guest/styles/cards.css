#cards {
  container-type: inline-size;
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(10rem, 100%), 1fr));
  gap: 0.75rem;
  padding: 0;
  list-style: none;
}
.card {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: var(--radius);
  background: #fff;
  box-shadow: var(--shadow);
  scroll-margin-top: 25vh;
}
/* A long list costs no more layout than its first screens. */
.card:nth-child(n + 13) {
  content-visibility: auto;
  contain-intrinsic-height: auto 18rem;
}
.tile,
.thumbnail {
  position: relative;
  display: grid;
  place-items: center;
  flex: none;
  background: var(--tint-color);
}
.tile {
  order: -1;
  aspect-ratio: 5/4;
}
/* Multiplying blends a photo's white background into the tile. */
.tile img,
.thumbnail img {
  position: absolute;
  inset: 8%;
  width: 84%;
  height: 84%;
  object-fit: contain;
  mix-blend-mode: multiply;
}
/* The badge must not cover the product. */
.badge + img {
  top: 2rem;
  height: calc(94% - 2rem);
}
.tile > .icon,
.thumbnail > .icon {
  width: 40%;
  height: 40%;
  color: var(--accent-color);
  opacity: 0.45;
  stroke-width: 1;
}
.thumbnail {
  width: 64px;
  height: 64px;
  border-radius: var(--control-radius);
}
.badge {
  position: absolute;
  z-index: 1;
  top: 0.5rem;
  left: 0.5rem;
  display: flex;
  align-items: center;
  gap: 0.25rem;
  max-width: calc(100% - 1rem);
  padding: 0.1875rem 0.5625rem 0.1875rem 0.4375rem;
  border-radius: 1rem;
  color: var(--accent-color);
  background: #fff;
  box-shadow: var(--shadow);
  font-size: 0.75rem;
  font-weight: 600;
}
.badge .icon {
  width: 1em;
  height: 1em;
}
.reserve-more {
  position: absolute;
  right: 0.375rem;
  bottom: 0.375rem;
  display: grid;
  place-items: center;
  width: 2.75rem;
  height: 2.75rem;
  padding: 0;
  border: 0;
  border-radius: 50%;
  color: #fff;
  background: var(--accent-color);
}
.card-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.125rem;
  padding: 0.75rem 0.625rem 0.625rem;
}
.card h3 {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.25;
}
.shop {
  color: var(--muted-color);
  font-size: 0.875rem;
}
.shop a {
  position: relative;
  display: inline-block;
}
.shop a::before {
  content: '';
  position: absolute;
  inset: -0.75rem -1.5rem -0.75rem -0.5rem;
}
/* The icon is a background, because an <svg> in every card slows a long list. */
.shop a::after {
  content: '';
  display: inline-block;
  width: 1.1em;
  height: 1.1em;
  margin-left: 0.125rem;
  vertical-align: -0.2em;
  background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%235f5f66' stroke-width='1.7' stroke-linecap='round'%3E%3Cpath d='M7 17 17 7M9 7h8v8'/%3E%3C/svg%3E");
}
.card .note {
  font-style: italic;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  margin-top: auto;
  padding-top: 0.25rem;
  font-size: 0.9375rem;
}
/* A constant box keeps the card's height the same for every remaining quantity. */
.remaining {
  min-width: 3.6em;
  margin-left: auto;
  color: var(--muted-color);
  font-size: 0.875rem;
  text-align: right;
  white-space: nowrap;
}
.remaining::before {
  content: '\200b' / '';
}
.remaining:lang(pl) {
  min-width: 5em;
}
.card .button {
  margin-top: 0.375rem;
  padding-inline: 0.25rem;
}
.card .is-outlined {
  font-size: 0.875rem;
}
.is-reserved {
  color: var(--muted-color);
}
.is-reserved .tile {
  background: #f3f3f4;
}
.is-reserved .tile > :is(img, .icon),
.is-removed .thumbnail {
  filter: grayscale(1);
  opacity: 0.45;
}
.is-reserved .badge {
  color: var(--muted-color);
}
.is-own {
  box-shadow:
    0 0 0 1.5px var(--accent-color),
    var(--shadow);
}

/* Too narrow for two columns. With large text it is too narrow for a row as well, and the card stacks. */
@container (16rem <= width < 20.75rem) {
  .card {
    flex-direction: row;
  }
  .tile {
    width: 40%;
    aspect-ratio: auto;
  }
  .card-body {
    min-width: 0;
    padding-left: 0.75rem;
  }
  .badge {
    top: 0.375rem;
    left: 0.25rem;
    max-width: calc(100% - 0.5rem);
    padding-inline: 0.375rem;
    gap: 0.125rem;
    font-size: 0.6875rem;
    line-height: 1.15;
  }
}
@media (min-width: 44em) {
  #cards {
    grid-template-columns: repeat(auto-fill, minmax(13.5rem, 1fr));
    gap: 1.25rem;
  }
  .card-body {
    padding: 1rem;
  }
  .card h3 {
    font-size: 1.0625rem;
  }
}
