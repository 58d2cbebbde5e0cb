// `npm run trial -- NAME` runs trials/NAME.js: a proof of the whole product that is too slow for `npm test`.
import { build, run } from './workspace.js';

const NAMES = ['crashes', 'install', 'two-servers'];
const [name] = process.argv.slice(2);
if (!NAMES.includes(name)) {
  console.error(`Name a trial: ${NAMES.join(', ')}.`);
  process.exit(1);
}
build(name === 'install' ? undefined : ['api']);
run(process.execPath, [`trials/${name}.js`]);
