import {
  isSameBarcode,
  normalizeBarcode,
} from '../../libs/utils/barcode.utils';
import { createId } from '../../libs/utils/id.utils';
import { normalizeUrl } from '../../libs/utils/url.utils';
import type { LinkPreview } from '../../types/generated';
import { HttpError } from './database';
import type { Routes } from './route';

/** `band` is `min-max` or `min-`, inclusive. */
function overlapsBand(min: number, max: number, band = '0-'): boolean {
  const [bandMin, bandMax] = band.split('-');
  return max >= Number(bandMin) && min <= Number(bandMax || Infinity);
}

function createFieldError(field: string): HttpError {
  const fields = { [field]: 'invalid' };
  return new HttpError(400, 'validation_failed', { fields });
}

export const catalogRoutes = {
  uploadImage: {
    pattern: 'POST /media',
    status: 201,
    handle({ db, body }) {
      if (!(body instanceof FormData)) {
        throw new HttpError(400, 'invalid_request');
      }
      const imageKey = createId();
      db.imageKeys.add(imageKey);
      return { imageKey };
    },
  },
  getImage: {
    pattern: 'GET /media/{imageKey}',
    isPublic: true,
    handle({ db, path }) {
      if (!db.imageKeys.has(path.imageKey)) {
        throw new HttpError(404, 'not_found');
      }
      return new Blob([path.imageKey]);
    },
  },
  previewLink: {
    pattern: 'POST /links/preview',
    handle({ db, body }) {
      const url = normalizeUrl(body.url);
      if (url === null) {
        throw createFieldError('url');
      }
      return db.linkPreviews.get(url) ?? createEmptyPreview(url);
    },
  },
  getProductByBarcode: {
    pattern: 'GET /barcode/{code}',
    handle({ db, path: { code } }) {
      if (normalizeBarcode(code) === null) {
        throw createFieldError('code');
      }
      const product = db.products.find(row => isSameBarcode(row.barcode, code));
      if (product === undefined) {
        throw new HttpError(404, 'not_found');
      }
      return product;
    },
  },
  getIdeas: {
    pattern: 'GET /ideas',
    handle: ({ db, query: { occasion = 'other', age, price } }) => ({
      ideas: db.ideas.filter(
        idea =>
          (occasion === 'other' || idea.occasions.includes(occasion)) &&
          overlapsBand(idea.ageMin, idea.ageMax, age) &&
          overlapsBand(idea.priceIsk, idea.priceIsk, price),
      ),
    }),
  },
} satisfies Partial<Routes>;

export function createEmptyPreview(url: string): LinkPreview {
  return { url, name: null, shop: null, priceIsk: null, imageKey: null };
}
