import { AURORA_SIZE, SIDE_SIZE, SNOW_SIZE } from '../../../src/libs/ornaments';
import { THEMES } from '../../../src/libs/themes';
import { createRandom, createStarPath, createSvg, scatterPoints } from './svg';

/** Waves with the layer's width as period, drawn past both edges so that tiles join. */
const AURORA_RIBBONS = [
  {
    color: '#6A5FD0',
    path: 'M-220 66C-120 66-60 6 60 6S230-14 300-14 400 66 500 66 660 6 780 6',
    maxWidth: 96,
  },
  {
    color: '#22B57F',
    path: 'M-130 20C-80 20 40 78 140 78S250 22 330 22 410 40 470 40 540 20 590 20 760 78 860 78',
    maxWidth: 76,
  },
];

/** The glow is a stack of translucent strokes, which needs no blur filter. */
const GLOW_STROKE_COUNT = 28;

export function createAuroraSvg(): string {
  const ribbons = AURORA_RIBBONS.map(({ color, path, maxWidth }) => {
    const strokes = Array.from({ length: GLOW_STROKE_COUNT }, (_, index) => {
      const width = 5 + maxWidth * (index / GLOW_STROKE_COUNT) ** 1.5;
      // An aurora has a sharp lower edge and fades upwards.
      const offset = -width / 4;
      return `<path transform="translate(0 ${offset})" stroke-width="${width}" d="${path}"/>`;
    });
    return `<g fill="none" stroke="${color}" stroke-opacity=".024">${strokes.join('')}</g>`;
  });
  return createSvg(AURORA_SIZE, ribbons.join(''));
}

export function createStarsSvg(seed: number): string {
  const random = createRandom(seed);
  const points = scatterPoints(SIDE_SIZE, { spacing: 22, margin: 6 }, random);
  const sparkles = points
    .filter((_, index) => index % 6 === 0)
    .map(point => createStarPath(point, 3 + Math.floor(random() * 3)));
  const dots = points
    .filter((_, index) => index % 6 !== 0)
    .map(({ x, y }, index) => {
      const radius = index % 3 === 0 ? 1.1 : 0.7;
      return `M${x} ${y}a${radius} ${radius} 0 1 1 0 .1z`;
    });
  return createSvg(
    SIDE_SIZE,
    `<path fill="#F5D98B" d="${sparkles.join('')}"/>` +
      `<path fill="${THEMES.festive.heroTextColor}" fill-opacity=".75" d="${dots.join('')}"/>`,
  );
}

const FIR_PATH =
  'M0-22l4.5 8h-2l4.5 7h-2.5l4.5 7v4h-18v-4l4.5-7h-2.5l4.5-7h-2z';

const FIRS = [
  { x: 76, y: 20, scale: 0.85 },
  { x: 91, y: 20, scale: 0.6 },
  { x: 376, y: 23, scale: 0.65 },
  { x: 392, y: 22, scale: 0.95 },
  { x: 408, y: 21, scale: 0.6 },
];

export function createSnowSvg(): string {
  const firs = FIRS.map(
    ({ x, y, scale }) =>
      `<path transform="translate(${x} ${y}) scale(${scale})" d="${FIR_PATH}"/>`,
  );
  return createSvg(
    SNOW_SIZE,
    `<g fill="#2F7D62">${firs.join('')}</g>` +
      '<path fill="#C9DDD3" d="M-1 20C50 20 60 18 110 20S200 30 260 26 350 20 400 20H481V37H-1z"/>' +
      `<path fill="${THEMES.festive.pageColor}" d="M-1 28C60 28 100 19 160 19S270 32 340 32 430 28 481 28V40H-1z"/>`,
  );
}
