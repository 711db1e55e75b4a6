import {spawn} from 'node:child_process';
import {createRequire} from 'node:module';

const PORT = 8099;

/** Serves the dev entry for the browser. Resolves to {url, stop} once it listens. */
export function startDevServer() {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const server = spawn(
    process.execPath,
    [expoCliPath, 'start', 'dev', '--localhost', '--port', String(PORT)],
    {
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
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
