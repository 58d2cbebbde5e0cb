// `npm run mobile`: Expo's development server, for a phone on the same network.
import { install, run } from './workspace.js';

install();
run('pnpm', ['exec', 'expo', 'start', ...process.argv.slice(2)], { cwd: 'apps/mobile' });
