import type { OrnamentName } from '../../../src/libs/ornaments';
import { createSweaterBandSvg } from './classic';
import { createSprigsSvg } from './elegant';
import { createAuroraSvg, createSnowSvg, createStarsSvg } from './festive';
import { createConfettiSvg } from './playful';

export const ORNAMENT_SVGS: Record<OrnamentName, string> = {
  'elegant-left': createSprigsSvg('left'),
  'elegant-right': createSprigsSvg('right'),
  'classic-band': createSweaterBandSvg(),
  'festive-aurora': createAuroraSvg(),
  'festive-left': createStarsSvg(2412),
  'festive-right': createStarsSvg(3112),
  'festive-snow': createSnowSvg(),
  'playful-left': createConfettiSvg(1706),
  'playful-right': createConfettiSvg(1944),
};
