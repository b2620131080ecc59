import {once} from 'node:events';

/** Starts an HTTP `server` on 127.0.0.1. `port` 0 selects a free port. */
export async function listenOnLoopback(server, port = 0) {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      const closing = once(server.close(), 'close');
      server.closeAllConnections();
      await closing;
    },
  };
}
