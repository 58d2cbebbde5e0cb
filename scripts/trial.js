// `npm run trial -- NAME` runs trials/NAME.js: a proof of the whole product that is too slow for `npm test`.
import { build, run } from './workspace.js';

const FAULTS = ['crashes', 'outages', 'malformed', 'limits'];
const NAMES = ['faults', ...FAULTS, 'install', 'two-servers'];
const [name] = process.argv.slice(2);
if (!NAMES.includes(name)) {
  console.error(`Name a trial: ${NAMES.join(', ')}.`);
  process.exit(1);
}
build(name === 'install' ? undefined : ['api']);
for (const each of name === 'faults' ? FAULTS : [name]) run(process.execPath, [`trials/${each}.js`]);
