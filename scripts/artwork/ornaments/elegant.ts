import { SIDE_SIZE } from '../../../src/libs/ornaments';
import { createSvg, type Point } from './svg';

const GOLD = '#A8874A';

/** A quadratic Bézier stem that grows from the layer's bottom edge. */
type Stem = { baseX: number; control: Point; tip: Point };

/** A leaf of length 30 along the x axis, with its midrib. */
const LEAF_PATH = 'M0 0C7-7 19-7 30 0 20 6 8 6 0 0q12-1.5 22-.3';

// prettier-ignore
const LEAF_SPRIGS = [
  { baseX: 166, control: { x: 196, y: 152 }, tip: { x: 193, y: 80 }, leafCount: 11, leafLength: 32 },
  { baseX: 108, control: { x: 98, y: 130 }, tip: { x: 126, y: 44 }, leafCount: 13, leafLength: 37 },
  { baseX: 48, control: { x: 54, y: 160 }, tip: { x: 36, y: 112 }, leafCount: 9, leafLength: 33 },
];

const BERRY_SPRIGS: Stem[] = [
  { baseX: 190, control: { x: 200, y: 198 }, tip: { x: 211, y: 180 } },
  { baseX: 143, control: { x: 138, y: 175 }, tip: { x: 146, y: 138 } },
  { baseX: 80, control: { x: 80, y: 140 }, tip: { x: 68, y: 76 } },
];

export function createSprigsSvg(side: 'left' | 'right'): string {
  const rotation = side === 'left' ? 0 : 180;
  const center = `${SIDE_SIZE.width / 2} ${SIDE_SIZE.height / 2}`;
  const sprigs = [
    ...BERRY_SPRIGS.map(drawBerrySprig),
    ...LEAF_SPRIGS.map(drawLeafSprig),
  ];
  return createSvg(
    SIDE_SIZE,
    `<g transform="rotate(${rotation} ${center})" stroke="${GOLD}" stroke-width=".8" stroke-linecap="round" stroke-linejoin="round">${sprigs.join('')}</g>`,
  );
}

function drawLeafSprig(sprig: (typeof LEAF_SPRIGS)[number]): string {
  const leaves = Array.from({ length: sprig.leafCount }, (_, index) => {
    const progress = (index + 1) / sprig.leafCount;
    const { x, y, degrees } = getStemPoint(sprig, progress);
    const direction = index % 2 === 0 ? -1 : 1;
    const spread = progress === 1 ? 0 : direction * (42 - 8 * progress);
    const scale = ((sprig.leafLength / 30) * (1 - 0.36 * progress)).toFixed(2);
    const fill = index % 3 === 1 ? '#DCC79B' : '#EDE1C8';
    return `<path transform="translate(${x} ${y}) rotate(${Math.round(degrees + spread)}) scale(${scale})" fill="${fill}" d="${LEAF_PATH}"/>`;
  });
  return drawStem(sprig) + leaves.join('');
}

function drawBerrySprig(stem: Stem): string {
  const berryCount = Math.round((SIDE_SIZE.height - stem.tip.y) / 16) + 2;
  const berries = Array.from({ length: berryCount }, (_, index) => {
    const progress = 1 - (0.65 * index) / berryCount;
    const { x, y, degrees } = getStemPoint(stem, progress);
    const spread = index === 0 ? 0 : (-1) ** index * 42;
    return `<path transform="translate(${x} ${y}) rotate(${Math.round(degrees + spread)})" fill="#C2A262" d="M0 0h6a1.7 1.7 0 1 1 0 .1"/>`;
  });
  return drawStem(stem) + berries.join('');
}

function drawStem({ baseX, control, tip }: Stem): string {
  return `<path fill="none" d="M${baseX} ${SIDE_SIZE.height}Q${control.x} ${control.y} ${tip.x} ${tip.y}"/>`;
}

/** Returns the position and direction of the stem at `progress` (0 to 1). */
function getStemPoint(
  { baseX, control, tip }: Stem,
  progress: number,
): Point & { degrees: number } {
  const start = interpolatePoint(
    { x: baseX, y: SIDE_SIZE.height },
    control,
    progress,
  );
  const end = interpolatePoint(control, tip, progress);
  const radians = Math.atan2(end.y - start.y, end.x - start.x);
  return {
    ...interpolatePoint(start, end, progress),
    degrees: (radians * 180) / Math.PI,
  };
}

function interpolatePoint(start: Point, end: Point, progress: number): Point {
  return {
    x: start.x + (end.x - start.x) * progress,
    y: start.y + (end.y - start.y) * progress,
  };
}
