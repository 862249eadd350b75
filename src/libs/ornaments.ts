import type { Theme } from '../types/generated';

/**
 * One SVG file, assets/themes/<name>.svg. Its size is in ornament units; one
 * unit is one pixel on a phone's guest page.
 */
export type OrnamentLayer = {
  name: OrnamentName;
  width: number;
  height: number;
  /** `left` and `right` end at the text column; `center` repeats horizontally. */
  horizontal: 'left' | 'center' | 'right';
  vertical: 'top' | 'bottom' | 'repeat';
};

export type OrnamentName =
  | 'elegant-left'
  | 'elegant-right'
  | 'classic-band'
  | 'festive-aurora'
  | 'festive-left'
  | 'festive-right'
  | 'festive-snow'
  | 'playful-left'
  | 'playful-right';

export type OrnamentTile = {
  name: OrnamentName;
  left: number;
  top: number;
  width: number;
  height: number;
};

export type HeroSize = {
  width: number;
  height: number;
  /** Pixels per ornament unit. */
  scale: number;
  /** Visible width of a side layer, in pixels. */
  sideWidth: number;
};

/** A narrow hero shows only the part of a side layer nearest to the text. */
export const SIDE_SIZE = { width: 220, height: 210 };
export const BAND_SIZE = { width: 192, height: 42 };
export const AURORA_SIZE = { width: 720, height: 180 };
export const SNOW_SIZE = { width: 480, height: 38 };

/** Fraction of a narrow hero's width that each side layer covers. */
export const SIDE_WIDTH_RATIO = 0.16;

/** Layers in paint order. */
// prettier-ignore
export const ORNAMENT_LAYERS: Record<Theme, OrnamentLayer[]> = {
  elegant: [
    { name: 'elegant-left', ...SIDE_SIZE, horizontal: 'left', vertical: 'bottom' },
    { name: 'elegant-right', ...SIDE_SIZE, horizontal: 'right', vertical: 'top' },
  ],
  classic: [
    { name: 'classic-band', ...BAND_SIZE, horizontal: 'center', vertical: 'bottom' },
  ],
  festive: [
    { name: 'festive-aurora', ...AURORA_SIZE, horizontal: 'center', vertical: 'top' },
    { name: 'festive-left', ...SIDE_SIZE, horizontal: 'left', vertical: 'repeat' },
    { name: 'festive-right', ...SIDE_SIZE, horizontal: 'right', vertical: 'repeat' },
    { name: 'festive-snow', ...SNOW_SIZE, horizontal: 'center', vertical: 'bottom' },
  ],
  playful: [
    { name: 'playful-left', ...SIDE_SIZE, horizontal: 'left', vertical: 'repeat' },
    { name: 'playful-right', ...SIDE_SIZE, horizontal: 'right', vertical: 'repeat' },
  ],
};

export function hasSideLayers(theme: Theme): boolean {
  return ORNAMENT_LAYERS[theme].some(layer => layer.horizontal !== 'center');
}

/** Returns the height in units of the layer along the bottom edge, or 0. */
export function getFooterHeight(theme: Theme): number {
  const footer = ORNAMENT_LAYERS[theme].find(
    layer => layer.horizontal === 'center' && layer.vertical === 'bottom',
  );
  return footer?.height ?? 0;
}

/** Returns the tiles to draw, in paint order and on whole pixels to avoid seams. */
export function layOutOrnaments(theme: Theme, hero: HeroSize): OrnamentTile[] {
  return ORNAMENT_LAYERS[theme].flatMap(layer => {
    const width = Math.round(layer.width * hero.scale);
    const height = Math.round(layer.height * hero.scale);
    const leftOffsets = {
      left: [Math.floor(hero.sideWidth) - width],
      center: repeatOffset((hero.width - width) / 2, width, hero.width),
      right: [Math.ceil(hero.width - hero.sideWidth)],
    }[layer.horizontal];
    const topOffsets = {
      top: [0],
      bottom: [Math.ceil(hero.height) - height],
      repeat: repeatOffset(0, height, hero.height),
    }[layer.vertical];
    return leftOffsets.flatMap(left =>
      topOffsets.map(top => ({ name: layer.name, left, top, width, height })),
    );
  });
}

/** Returns the offsets, `step` apart and including `origin`, that cover 0 to `length`. */
function repeatOffset(origin: number, step: number, length: number): number[] {
  const wholeOrigin = Math.round(origin);
  const first = wholeOrigin - Math.ceil(wholeOrigin / step) * step;
  const count = Math.ceil((length - first) / step);
  return Array.from({ length: count }, (_, index) => first + index * step);
}
