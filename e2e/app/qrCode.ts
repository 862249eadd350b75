import { execFileSync } from 'node:child_process';
import jsQR, { type QRCode } from 'jsqr';
import sharp from 'sharp';

export async function decodeQrCode(image: Buffer): Promise<QRCode | null> {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  });
}

/** jsQR reads one code an image, so only the first of the PDF's 3 × 3 cards is rasterized. */
export function decodeFirstCard(pdf: Buffer): Promise<QRCode | null> {
  return decodeQrCode(
    execFileSync(
      'pdftoppm',
      ['-png', '-singlefile', '-r', '150', '-W', '413', '-H', '585', '-'],
      { input: pdf },
    ),
  );
}
