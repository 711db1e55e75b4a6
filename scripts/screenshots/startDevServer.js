import {spawn} from 'node:child_process';
import {EXPO_CLI_PATH, EXPO_ENVIRONMENT} from '../expoCli.js';

const PORT = 8099;

/** Serves the dev entry for the browser. Resolves to {url, stop} once it listens. */
export function startDevServer() {
  const server = spawn(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'start',
      'dev',
      '--no-dev',
      '--localhost',
      '--port',
      String(PORT),
    ],
    {env: EXPO_ENVIRONMENT, stdio: ['ignore', 'pipe', 'inherit']},
  );
  const url = `http://localhost:${PORT}`;

  return new Promise((resolve, reject) => {
    server.stdout.on('data', output => {
      if (String(output).includes(url)) {
        resolve({url, stop: () => server.kill()});
      }
    });
    server.on('exit', code =>
      reject(new Error(`expo start on port ${PORT} exited with code ${code}`)),
    );
  });
}
