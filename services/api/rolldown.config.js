import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from 'rolldown';

const root = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
const installed = Object.keys({ ...root.dependencies, ...root.optionalDependencies });
const workers = readdirSync('src', { recursive: true }).filter((file) => /\.worker\.tsx?$/.test(file));

// The workspace's own code is bundled, so that the installed package needs no workspace.
export default defineConfig({
  platform: 'node',
  input: {
    cli: 'src/cli.ts',
    ...Object.fromEntries(workers.map((file) => [path.parse(file).name, path.join('src', file)])),
  },
  external: (id) => installed.some((name) => id === name || id.startsWith(`${name}/`)),
  output: { dir: 'dist', cleanDir: !process.argv.includes('--watch'), sourcemap: true, keepNames: true },
});
