// Saves every scenario of screenshots/scenarios/ in light and dark. Options: docs/development.md.
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {launchBrowser} from './screenshots/launchBrowser.js';
import {loadTranslator} from './screenshots/loadTranslator.js';
import {openApp} from './screenshots/openApp.js';
import {scaleText} from './screenshots/scaleText.js';
import {startDevServer} from './screenshots/startDevServer.js';

const ANIMATION_SETTLE_MS = 700;
const THEME_SETTLE_MS = 250;

function readOptions() {
  const {values} = parseArgs({
    options: {
      'output-directory': {type: 'string'},
      filter: {type: 'string', default: ''},
      size: {type: 'string', default: '390x844'},
      theme: {type: 'string', multiple: true, default: ['light', 'dark']},
      locale: {type: 'string', default: 'en'},
      'font-scale': {type: 'string', default: '1'},
      url: {type: 'string'},
    },
  });
  const [width, height] = values.size.split('x').map(Number);
  if (!values['output-directory']) {
    throw new Error('--output-directory is required');
  }
  if (!(width > 0 && height > 0)) {
    throw new Error(`--size must be WIDTHxHEIGHT, received "${values.size}"`);
  }
  return {...values, viewport: {width, height}};
}

async function loadScenarios(filter) {
  const directory = new URL('screenshots/scenarios/', import.meta.url);
  const modules = await Promise.all(
    readdirSync(directory).map(name => import(new URL(name, directory))),
  );
  const scenarios = modules
    .flatMap(module => module.scenarios)
    .filter(({name}) => new RegExp(filter).test(name));
  if (scenarios.length === 0) {
    throw new Error(`No scenario name matches --filter "${filter}"`);
  }
  return scenarios;
}

const options = readOptions();
const scenarios = await loadScenarios(options.filter);
const t = await loadTranslator(options.locale);
const browser = await launchBrowser();
const server = options.url ? null : await startDevServer();

async function captureScenario({name, prepare, ...userData}) {
  const page = await openApp(browser, {
    url: options.url ?? server.url,
    viewport: options.viewport,
    locale: options.locale,
    ...userData,
  });
  try {
    await prepare?.(page, t);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await scaleText(page, Number(options['font-scale']));
    // The app follows the system theme, so one page serves every scheme.
    for (const colorScheme of options.theme) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(THEME_SETTLE_MS);
      const path = join(
        options['output-directory'],
        `${name}-${colorScheme}.png`,
      );
      await page.screenshot({path});
      console.log(path);
    }
  } finally {
    await page.context().close();
  }
}

for (const scenario of scenarios) {
  await captureScenario(scenario).catch(error => {
    console.error(`Scenario "${scenario.name}" failed: ${error.message}`);
    process.exitCode = 1;
  });
}
await browser.close();
server?.stop();
