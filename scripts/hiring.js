// `npm start` and `npm run hiring`: builds what the command needs, then becomes the command line.
import { build } from './workspace.js';

const serves = process.argv[2] === 'start';
build(serves ? undefined : ['api']);

if (serves) {
  // If npm is killed outright, its server must not keep the port.
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.emit('SIGTERM'), 250).unref();
}
await import('../services/api/dist/cli.js');
