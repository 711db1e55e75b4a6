import {createInterface} from 'node:readline';
import {CACHE_KINDS} from '../../src/services/cache/cacheFormats.js';
import {createScriptServices} from './createScriptServices.js';
import {parseLineOptions} from './parseLineOptions.js';

const clearAllButLevelLists = cache =>
  Promise.all(CACHE_KINDS.filter(kind => kind !== 'level').map(cache.clear));

async function processLines(processLine) {
  const {lang, maxRequestsPerSecond, isColdCache} = parseLineOptions(
    process.argv.slice(2),
  );
  const services = createScriptServices({maxRequestsPerSecond});
  await services.levelIndex.load();

  for await (const line of createInterface({input: process.stdin})) {
    if (isColdCache) await clearAllButLevelLists(services.cache);
    console.log(JSON.stringify(await processLine(line, {services, lang})));
  }
}

/**
 * Prints the result of processLine(line, {services, lang}) as one JSON line for
 * each line of stdin. An error goes to stderr and sets exit status 1.
 */
export async function runLineScript(processLine) {
  try {
    await processLines(processLine);
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
  }
}
