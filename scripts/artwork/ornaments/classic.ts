import { BAND_SIZE } from '../../../src/libs/ornaments';
import { THEMES } from '../../../src/libs/themes';
import { createSvg } from './svg';

/** Knitting chart of a sweater yoke: `w` is white yarn and `b` is blue. */
const CHART = [
  '......w.....',
  '.....w.w....',
  'b.....w.....',
  '............',
  '......b.....',
  'w....bbb....',
  '....bb.bb...',
  '...bb.w.bb..',
  '..bb.www.bb.',
  '.bb.ww.ww.bb',
  'bb.ww...ww.b',
  'b.wwww.wwww.',
  '.wwwwwwwwwww',
  'wwwwwwwwwwww',
];

const STITCH_WIDTH = 4;
const STITCH_HEIGHT = BAND_SIZE.height / CHART.length;

export function createSweaterBandSvg(): string {
  const { width, height } = BAND_SIZE;
  const white = THEMES.classic.pageColor;
  return createSvg(
    BAND_SIZE,
    `<path fill="#8FB0E6" d="${createYarnPath('b')}"/>` +
      `<path fill="${white}" d="${createYarnPath('w')}"/>` +
      // Fills the notches under the last row, where the band meets the page.
      `<path fill="${white}" d="M-1 ${height - 1}h${width + 2}v2H-1z"/>`,
  );
}

/** Draws each vertical run of `yarn` as one V-shaped column. */
function createYarnPath(yarn: string): string {
  let path = '';
  // Column 0 is centred on the left edge, so the last column repeats it.
  for (let column = 0; column <= BAND_SIZE.width / STITCH_WIDTH; column++) {
    const stitches = CHART.map(row => row[column % row.length]).join('');
    for (const run of stitches.matchAll(new RegExp(`${yarn}+`, 'g'))) {
      const left = (column - 0.5) * STITCH_WIDTH;
      path += `M${left} ${run.index * STITCH_HEIGHT}l2 1.5 2-1.5v${run[0].length * STITCH_HEIGHT}l-2 1.5-2-1.5z`;
    }
  }
  return path;
}
