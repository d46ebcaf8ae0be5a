import { execSync } from 'node:child_process';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import rootManifest from '../../../package.json';
import serverManifest from '../package.json';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const WORKSPACE_SCOPE = '@lawn/';
const FILE_REFERENCE_PATTERN = /new URL\(\s*'([^']+)',\s*import\.meta\.url,?\s*\)/g;

/** Copies each file or directory that a module references by `new URL(path, import.meta.url)`. */
const fileReferencePlugin: Plugin = {
  name: 'file-references',
  setup({ onLoad }) {
    onLoad({ filter: /\.ts$/ }, async ({ path: modulePath }) => {
      let contents = await readFile(modulePath, 'utf8');
      for (const [expression, specifier = ''] of contents.matchAll(FILE_REFERENCE_PATTERN)) {
        const sourcePath = path.join(path.dirname(modulePath), specifier);
        const relativePath = sourcePath.slice(ROOT_DIRECTORY.length + 1).replaceAll(path.sep, '/');
        await cp(sourcePath, path.join(OUTPUT_DIRECTORY, relativePath), { recursive: true });
        contents = contents.replace(expression, `new URL('./${relativePath}', import.meta.url)`);
      }
      return { contents, loader: 'ts' };
    });
  },
};

/** Copies the installed production dependencies of the server, including their native binaries. */
async function copyDependencies(): Promise<void> {
  const command = 'npm ls --workspace @lawn/server --omit dev --all --parseable';
  const directories = execSync(command, { cwd: ROOT_DIRECTORY, encoding: 'utf8' }).split(/\r?\n/);
  for (const directory of directories) {
    const location = path.relative(ROOT_DIRECTORY, directory).replaceAll(path.sep, '/');
    const outputLocation = location.match(/node_modules\/.+/)?.[0];
    if (!outputLocation || outputLocation.includes(WORKSPACE_SCOPE)) continue;
    await cp(directory, path.join(OUTPUT_DIRECTORY, outputLocation), {
      recursive: true,
      // npm lists nested packages separately.
      filter: (sourcePath) => sourcePath !== path.join(directory, 'node_modules'),
    });
  }
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  absWorkingDir: ROOT_DIRECTORY,
  entryPoints: {
    server: './apps/server/src/server.ts',
    'download-models': './apps/server/scripts/download-models.ts',
  },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The shared packages are bundled with their dependencies, which they import in ways that Node alone rejects.
  external: Object.keys(serverManifest.dependencies).filter((name) => !name.startsWith(WORKSPACE_SCOPE)),
  plugins: [fileReferencePlugin],
});
await copyDependencies();

const { name, version, engines } = rootManifest;
const scripts = { start: 'node server.js', 'download-models': 'node download-models.js' };
const manifest = { name, version, engines, private: true, type: 'module', main: 'server.js', scripts };
await writeFile(path.join(OUTPUT_DIRECTORY, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
console.log(`Built dist/ for ${process.platform}-${process.arch}. Start it with "node dist/server.js".`);
