import {createInterface} from 'node:readline';
import {loadServicesFactory} from './createScriptServices.js';
import {parseLineOptions} from './parseLineOptions.js';

async function processLines(processLine) {
  const {lang, maxRequestsPerSecond, isColdCache} = parseLineOptions(
    process.argv.slice(2),
  );
  const createColdServices = await loadServicesFactory({maxRequestsPerSecond});

  let services = null;
  for await (const line of createInterface({input: process.stdin})) {
    if (!services || isColdCache) services = await createColdServices();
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
