import {format} from 'node:util';
import {
  AbortController,
  AbortSignal,
} from 'abort-controller/dist/abort-controller';
import fc from 'fast-check';

// React Native's implementation, which lacks newer methods such as throwIfAborted.
globalThis.AbortController = AbortController;
globalThis.AbortSignal = AbortSignal;

fc.configureGlobal({seed: 20270109, numRuns: 200});

let consoleMessages = [];
for (const level of ['warn', 'error']) {
  console[level] = (...args) => consoleMessages.push(format(...args));
}

afterEach(() => {
  const messages = consoleMessages;
  consoleMessages = [];
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
