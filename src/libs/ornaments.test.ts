import fc from 'fast-check';
import { layOutOrnaments, SIDE_WIDTH_RATIO, type HeroSize } from './ornaments';

const heroSizes = fc
  .record({
    width: fc.double({ min: 100, max: 1440, noNaN: true }),
    height: fc.double({ min: 60, max: 800, noNaN: true }),
    scale: fc.double({ min: 0.4, max: 3, noNaN: true }),
  })
  .map(size => ({ ...size, sideWidth: size.width * SIDE_WIDTH_RATIO }));

function assertForEveryHero(assertHero: (hero: HeroSize) => void) {
  fc.assert(fc.property(heroSizes, assertHero), { seed: 1 });
}

test('a repeated layer covers the width without gaps', () => {
  assertForEveryHero(hero => {
    const tiles = layOutOrnaments('classic', hero);
    let coveredWidth = tiles[0].left;
    expect(coveredWidth).toBeLessThanOrEqual(0);
    for (const tile of tiles) {
      expect(tile.left).toBe(coveredWidth);
      coveredWidth += tile.width;
    }
    expect(coveredWidth).toBeGreaterThanOrEqual(hero.width);
  });
});

test('a footer reaches the bottom edge', () => {
  assertForEveryHero(hero => {
    const [tile] = layOutOrnaments('classic', hero);
    expect(tile.top + tile.height).toBe(Math.ceil(hero.height));
  });
});

test.each(['elegant', 'playful'] as const)(
  'the side layers of %s stay out of the text column',
  theme => {
    assertForEveryHero(hero => {
      const overlappingTiles = layOutOrnaments(theme, hero).filter(
        tile =>
          tile.left + tile.width > hero.sideWidth &&
          tile.left < hero.width - hero.sideWidth,
      );
      expect(overlappingTiles).toEqual([]);
    });
  },
);
