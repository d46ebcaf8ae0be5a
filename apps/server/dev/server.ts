import { startServer } from '../src/start-server';

// Metro serves the web app from another origin, and phones connect over the local network.
await startServer({ HOST: '0.0.0.0', CORS_ORIGINS: '*', LOG_LEVEL: 'warn', ...process.env, PORT: '3000' });

console.log('\nThe API listens on port 3000. Open the app in a browser at http://localhost:8081\n');
