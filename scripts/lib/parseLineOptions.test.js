import {parseLineOptions} from './parseLineOptions.js';

test("defaults to English, the app's rate cap and a warm cache", () => {
  expect(parseLineOptions([])).toEqual({lang: 'en', isColdCache: false});
});

test('parses every option', () => {
  const args = '--language ru --max-requests-per-second 100 --cold-cache';

  expect(parseLineOptions(args.split(' '))).toEqual({
    lang: 'ru',
    maxRequestsPerSecond: 100,
    isColdCache: true,
  });
});

test.each([
  ['--language', 'fi'],
  ['--max-requests-per-second', '0'],
  ['--max-requests-per-second', 'fast'],
])('names the option in the error for %s %s', (option, value) => {
  expect(() => parseLineOptions([option, value])).toThrow(option);
});
