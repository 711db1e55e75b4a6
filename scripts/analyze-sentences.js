// Prints the breakdown of each line of stdin as one JSON line.
import {runLineScript} from './lib/runLineScript.js';

await runLineScript((text, {services, lang}) =>
  services.sentences.getBreakdown(text, {lang}),
);
