import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Expo names exported bundles `name-<md5>.js` and assets `name.<md5>[@2x].ext`. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;

export function isHtmlNavigation({ method, headers }: FastifyRequest): boolean {
  return ['GET', 'HEAD'].includes(method) && (headers.accept?.includes('text/html') ?? false);
}

/** Serves the exported web app. Compression applies only to routes registered from here on. */
export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(fastifyStatic, {
    root: webDirectory,
    dotfiles: 'ignore',
    // Byte ranges would refer to the uncompressed file.
    acceptRanges: false,
    cacheControl: false,
    setHeaders(response, filePath) {
      const isImmutable = HASHED_FILE_PATTERN.test(filePath);
      response.setHeader('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
