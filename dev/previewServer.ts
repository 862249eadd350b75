import {
  createReadStream,
  existsSync,
  readdirSync,
  readFileSync,
} from 'node:fs';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import { createProxyServer } from 'http-proxy-3';
import { PROJECT_DIRECTORY } from './environment';
import { type HttpServer, sendHtml, startHttpServer } from './httpServer';
import { PREVIEW_BUNDLE_PATH } from './metro';

const API_PREFIX = '/api';
const ASSET_PREFIX = '/assets/';
const FONT_DIRECTORY = 'assets/fonts';
const ICON_FONT_FILE =
  'node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
const ASSET_TYPES: Record<string, string> = {
  '.png': 'image/png',
  '.webp': 'image/webp',
  '.ttf': 'font/ttf',
};

export interface PreviewOptions {
  port: number;
  apiUrl: string;
  /** A running Metro server, or a bundle that is already built. */
  bundle: { metroUrl: string } | { file: string };
}

/** Declares the fonts that the native projects link, under the same family names. */
function createFontFaces(): string {
  return readdirSync(path.join(PROJECT_DIRECTORY, FONT_DIRECTORY))
    .filter(name => name.endsWith('.ttf'))
    .map(name => `${FONT_DIRECTORY}/${name}`)
    .concat(ICON_FONT_FILE)
    .map(
      file =>
        `@font-face { font-family: '${path.parse(file).name}'; src: url('${ASSET_PREFIX}${file}') }`,
    )
    .join('\n');
}

function sendFile(
  response: ServerResponse,
  file: string,
  contentType: string | undefined,
): void {
  if (!contentType || !existsSync(file)) {
    response.writeHead(404).end();
    return;
  }
  createReadStream(file).pipe(
    response.writeHead(200, { 'Content-Type': contentType }),
  );
}

function readPage(name: string): string {
  return readFileSync(path.join(__dirname, 'preview', name), 'utf8');
}

/** Serves the browser preview, and proxies the API so that both have one origin. */
export function startPreviewServer({
  port,
  apiUrl,
  bundle,
}: PreviewOptions): Promise<HttpServer> {
  const proxy = createProxyServer({});
  return startHttpServer(port, (request, response) => {
    const pathname = path.posix.normalize(request.url!.split('?')[0]);
    const forwardRequest = (target: string): void =>
      proxy.web(request, response, { target }, () => response.destroy());

    if (pathname.startsWith(`${API_PREFIX}/`)) {
      request.url = request.url!.slice(API_PREFIX.length);
      forwardRequest(apiUrl);
    } else if (pathname === '/') {
      sendHtml(response, readPage('index.html'));
    } else if (pathname === '/phone') {
      sendHtml(response, readPage('phone.html'));
    } else if (pathname === '/fonts.css') {
      response
        .writeHead(200, { 'Content-Type': 'text/css' })
        .end(createFontFaces());
    } else if ('metroUrl' in bundle) {
      forwardRequest(bundle.metroUrl);
    } else if (pathname === PREVIEW_BUNDLE_PATH) {
      sendFile(response, bundle.file, 'text/javascript; charset=utf-8');
    } else {
      const assetFile = path.join(
        PROJECT_DIRECTORY,
        pathname.slice(ASSET_PREFIX.length),
      );
      sendFile(response, assetFile, ASSET_TYPES[path.extname(assetFile)]);
    }
  });
}
