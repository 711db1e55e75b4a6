import {chromium} from 'playwright-core';
import which from 'which';

/** Launches the browser named by CHROMIUM_PATH, or `chromium` on PATH. */
export async function launchBrowser() {
  return chromium.launch({
    executablePath: await which(process.env.CHROMIUM_PATH ?? 'chromium'),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
