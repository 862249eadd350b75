import { SIDE_SIZE } from '../../../src/libs/ornaments';
import { THEMES } from '../../../src/libs/themes';
import { createRandom, createStarPath, createSvg, scatterPoints } from './svg';

const COLORS = [
  THEMES.playful.accentColor,
  '#FF5C8A',
  '#FFFFFF',
  '#14B58C',
  '#2E9BFF',
];

/** Shapes centred on the origin, at most 8 units in radius. */
const SHAPES = [
  'stroke-width="4.4" d="M-4 0h8"',
  'stroke-width="3.5" d="M-2 0a2 2 0 1 1 0 .1z"',
  'stroke-width="2.6" fill-opacity="0" d="M-6 0q3-6 6 0t6 0"',
  'stroke-width="4.4" d="M-3 0h6"',
  `stroke-width="1.2" d="${createStarPath({ x: 0, y: 0 }, 6)}"`,
  'stroke-width="2" d="M-1 0a1 1 0 1 1 0 .1z"',
  'stroke-width="2" d="M0-3.5l3.5 6h-7z"',
];

export function createConfettiSvg(seed: number): string {
  const random = createRandom(seed);
  const points = scatterPoints(SIDE_SIZE, { spacing: 23, margin: 8 }, random);
  const pieces = points.map(({ x, y }, index) => {
    const color = COLORS[index % COLORS.length];
    const shape = SHAPES[index % SHAPES.length];
    const degrees = Math.floor(random() * 180);
    return `<path transform="translate(${x} ${y}) rotate(${degrees})" fill="${color}" stroke="${color}" ${shape}/>`;
  });
  return createSvg(
    SIDE_SIZE,
    `<g stroke-linecap="round" stroke-linejoin="round">${pieces.join('')}</g>`,
  );
}
