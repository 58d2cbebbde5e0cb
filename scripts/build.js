// `npm run build [-- api mobile web]`
import { build } from './workspace.js';

const names = process.argv.slice(2);
build(names.length ? names : undefined);
