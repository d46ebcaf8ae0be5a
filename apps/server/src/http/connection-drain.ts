import type { FastifyInstance } from 'fastify';

/**
 * Makes `app.close()` resolve as soon as the last response is sent. Node alone would also wait for keep-alive
 * connections that were active when closing began, and for those that a browser opened but never used.
 */
export function registerConnectionDrain(app: FastifyInstance): void {
  let activeRequestCount = 0;
  let isClosing = false;

  function closeConnectionsIfDrained(): void {
    if (isClosing && activeRequestCount === 0) app.server.closeAllConnections();
  }

  app.server.on('request', (_request, response) => {
    activeRequestCount += 1;
    response.once('close', () => {
      activeRequestCount -= 1;
      closeConnectionsIfDrained();
    });
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    closeConnectionsIfDrained();
  });
}
