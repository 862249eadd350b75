export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/**
 * Ornaments use no filter, which react-native-svg draws slowly, and no element
 * id, so that any number of them can share a document.
 */
export function createSvg({ width, height }: Size, body: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" preserveAspectRatio="none">${body}</svg>\n`;
  return svg.replace(/-?\d+\.\d{4,}(e-\d+)?/g, number =>
    String(Number(Number(number).toFixed(1))),
  );
}

/** Returns a Park–Miller generator of numbers in [0, 1), for repeatable output. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Returns points at least `spacing` apart and `margin` from the edges. */
export function scatterPoints(
  { width, height }: Size,
  { spacing, margin }: { spacing: number; margin: number },
  random: () => number,
): Point[] {
  const points: Point[] = [];
  for (let attempt = 0; attempt < 3000; attempt++) {
    const x = Math.round(margin + random() * (width - 2 * margin));
    const y = Math.round(margin + random() * (height - 2 * margin));
    // The layer repeats vertically, so the distance wraps around its height.
    const isClear = points.every(point => {
      const deltaY = Math.abs(point.y - y);
      return (
        Math.hypot(point.x - x, Math.min(deltaY, height - deltaY)) >= spacing
      );
    });
    if (isClear) {
      points.push({ x, y });
    }
  }
  return points.sort((first, second) => first.x - second.x);
}

/** Returns the path data of a four-pointed star. */
export function createStarPath({ x, y }: Point, radius: number): string {
  const waist = radius / 6;
  const rest = radius - waist;
  return `M${x} ${y - radius}q${waist} ${rest} ${radius} ${radius} ${-rest} ${waist} ${-radius} ${radius} ${-waist} ${-rest} ${-radius} ${-radius} ${rest} ${-waist} ${radius} ${-radius}z`;
}
