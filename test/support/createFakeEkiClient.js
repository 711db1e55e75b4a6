import axios from 'axios';
import {createFakeEki} from '../../dev/fake-eki/createFakeEki.js';

/** Returns the fake EKI and getBody(path, requestConfig), which calls it through axios. */
export function createFakeEkiClient(options) {
  const fakeEki = createFakeEki(options);
  const client = axios.create({
    adapter: fakeEki.adapter,
    baseURL: fakeEki.config.ekilexUrl,
    headers: {'ekilex-api-key': fakeEki.config.ekilexApiKey},
  });
  const getBody = async (path, requestConfig) =>
    (await client.get(path, requestConfig)).data;
  return {fakeEki, getBody};
}
