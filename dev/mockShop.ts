import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { SERVER_DIRECTORY } from './environment';
import { type HttpServer, sendHtml, startHttpServer } from './httpServer';

const IMAGE_DIRECTORY = path.join(
  SERVER_DIRECTORY,
  'internal/catalog/illustrations',
);

const TENT_STRUCTURED_DATA = JSON.stringify({
  '@context': 'https://schema.org',
  '@type': 'Product',
  name: 'Tveggja manna tjald',
  image: '/images/tent.webp',
  offers: { '@type': 'Offer', price: '64995', priceCurrency: 'ISK' },
});

function renderPage(title: string, head: string, body: string): string {
  return `<!doctype html><html lang="is"><head><meta charset="utf-8"><title>${title}</title>${head}</head>
    <body style="font-family: system-ui; margin: 32px"><h1>${title}</h1>${body}</body></html>`;
}

const PAGES: Record<string, string> = {
  '/': renderPage(
    'Prufubúðin',
    '',
    `<p>Copy a link and paste it into the app.</p><ul>
      <li><a href="/products/teapot">A product with Open Graph tags</a>
      <li><a href="/products/tent">A product with JSON-LD</a>
      <li><a href="/blocked">A bot challenge</a>
      <li><a href="/unresponsive">A page that never responds</a></ul>`,
  ),
  '/products/teapot': renderPage(
    'Teketill úr steypujárni | Prufubúðin',
    `<meta property="og:type" content="product">
    <meta property="og:site_name" content="Prufubúðin">
    <meta property="og:title" content="Teketill úr steypujárni">
    <meta property="og:image" content="/images/teapot.webp">
    <meta property="og:price:amount" content="14.900">
    <meta property="og:price:currency" content="ISK">`,
    '<img src="/images/teapot.webp" alt=""><p>14.900 kr.</p>',
  ),
  '/products/tent': renderPage(
    'Tveggja manna tjald | Prufubúðin',
    `<meta property="og:site_name" content="Prufubúðin">
    <script type="application/ld+json">${TENT_STRUCTURED_DATA}</script>`,
    '<img src="/images/tent.webp" alt=""><p>64.995 kr.</p>',
  ),
};

const IMAGE_PATHS = ['/images/teapot.webp', '/images/tent.webp'];

/** Starts a small web shop on which to try the link preview. */
export function startMockShop(port: number): Promise<HttpServer> {
  return startHttpServer(port, async (request, response) => {
    const [pathname] = request.url!.split('?');
    if (pathname in PAGES) {
      sendHtml(response, PAGES[pathname]);
    } else if (IMAGE_PATHS.includes(pathname)) {
      const image = await readFile(
        path.join(IMAGE_DIRECTORY, path.basename(pathname)),
      );
      response.writeHead(200, { 'Content-Type': 'image/webp' }).end(image);
    } else if (pathname === '/blocked') {
      sendHtml(response, renderPage('Just a moment...', '', ''), 403);
    } else if (pathname !== '/unresponsive') {
      sendHtml(response, renderPage('Not found', '', ''), 404);
    }
  });
}
