// `npm run check`: format, lint, types, and the iOS and Android bundles.
import { install, run, turbo } from './workspace.js';

install();
run('prettier', ['--check', '--log-level=warn', '.']);
turbo(['typecheck', '--concurrency=2']);
run('eslint', ['--max-warnings=0', '.'], { env: { NODE_OPTIONS: '--max-old-space-size=6144' } });
turbo(['bundle']);
