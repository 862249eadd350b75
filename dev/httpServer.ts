import { once } from 'node:events';
import http, { type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from './environment';

export interface HttpServer {
  url: string;
  stop(): Promise<void>;
}

/** Listens on loopback. Port 0 takes a free port. */
export async function startHttpServer(
  port: number,
  handleRequest: RequestListener,
): Promise<HttpServer> {
  const server = http.createServer(handleRequest).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function sendHtml(
  response: ServerResponse,
  html: string,
  status = 200,
): void {
  response
    .writeHead(status, { 'Content-Type': 'text/html; charset=utf-8' })
    .end(html);
}
