import http from 'node:http';
import net from 'node:net';
import { pipeline } from 'node:stream';

/** The app's pages, and what Metro serves to them. The rest is the API's. */
const METRO = /^\/(app|assets|_expo|hot|message|symbolicate|favicon\.ico)\b|\.(bundle|map)(\?|$)/;

/**
 * Puts the API and Metro on one origin, as they are in production, which sign-in relies on.
 * @param {{ api: number, metro: number }} ports
 */
export function createDevProxy({ api, metro }) {
  const proxy = http.createServer((request, response) => {
    const { url: path = '/', method, headers } = request;
    const port = METRO.test(path) ? metro : api;
    const onward = http.request({ host: 'localhost', port, path, method, headers }, (answer) => {
      pipeline(answer, response.writeHead(answer.statusCode ?? 502, answer.headers), () => {});
    });
    onward.on('error', () => {
      if (!response.headersSent) response.writeHead(503, { refresh: '1' });
      response.end('Starting…');
    });
    request.pipe(onward);
  });

  // Metro sends changed modules over a WebSocket.
  return proxy.on('upgrade', ({ url, headers }, socket) => {
    const onward = net.connect(metro, 'localhost');
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    onward.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    pipeline(socket, onward, socket, () => {});
  });
}
