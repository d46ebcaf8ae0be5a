import { LIMITS } from '@lawn/contract';
import closeWithGrace from 'close-with-grace';
import { buildApp } from './app';
import { loadConfiguration, type Configuration } from './configuration/load-configuration';
import { createDependencies } from './create-dependencies';
import { ConfigurationError } from './parse-environment';

async function serveRequests(configuration: Configuration): Promise<void> {
  const dependencies = createDependencies(configuration);
  const app = await buildApp(dependencies);

  closeWithGrace({ delay: LIMITS.requestTimeoutMs, logger: app.log }, async ({ err: error, signal }) => {
    if (error) app.log.error({ err: error }, 'Shutting down after an uncaught error');
    else app.log.info({ signal }, 'Draining requests');
    await app.close();
    await dependencies.close();
  });

  const { host, port } = configuration;
  await app.ready();
  await app.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new ConfigurationError([`HOST, PORT: Cannot listen on ${host}:${port} (${code})`]);
  });
}

/** Resolves once the server listens. Invalid configuration ends the process with status 1. */
export async function startServer(
  environment: NodeJS.ProcessEnv,
  defaultWebDirectory?: string,
): Promise<void> {
  try {
    await serveRequests(loadConfiguration(environment, defaultWebDirectory));
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
