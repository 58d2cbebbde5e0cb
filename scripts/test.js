// `npm test [-- rules api screens browser]`
import { findBrowser } from '../e2e/support/find-browser.js';
import { attempt, build } from './workspace.js';

const SUITES = {
  rules: { cwd: 'packages/shared', needs: [] },
  api: { cwd: 'services/api', needs: ['api', 'web'] },
  screens: { cwd: 'apps/mobile', needs: [] },
  browser: { cwd: 'e2e', needs: ['api', 'mobile', 'web'] },
};

let chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = chosen.find((name) => !SUITES[name]);
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(1);
}

const skipsBrowser = chosen.includes('browser') && !findBrowser();
if (skipsBrowser) chosen = chosen.filter((name) => name !== 'browser');
build([...new Set(chosen.flatMap((name) => SUITES[name].needs))]);

const failed = chosen.filter((name) => {
  console.log(`\n— ${name} tests —`);
  return !attempt('pnpm', ['--silent', 'run', 'test'], { cwd: SUITES[name].cwd });
});

if (skipsBrowser) {
  console.log(
    '\nSKIPPED the browser tests: no Chrome or Chromium was found. Install one, or set CHROME_PATH.',
  );
  if (process.env.CI) failed.push('browser');
}
console.log(
  `\nsuites: ${chosen.filter((name) => !failed.includes(name)).length} passed, ${failed.length} failed`,
);
if (failed.length) console.log(`Failed: ${failed.join(', ')}`);
process.exit(failed.length ? 1 : 0);
