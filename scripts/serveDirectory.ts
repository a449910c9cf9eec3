import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a built app on a free port until the process ends, and resolves to its URL. */
export async function serveDirectory(directory: string): Promise<string> {
  const server = createServer(sirv(directory, { single: true }))
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
