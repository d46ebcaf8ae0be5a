import { fileURLToPath } from 'node:url';
import { startServer } from './start-server';

await startServer(process.env, fileURLToPath(new URL('../../mobile/dist', import.meta.url)));
