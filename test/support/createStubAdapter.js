import axios from 'axios';

/** Returns a Jest mock of an axios adapter that answers getBody(decodedUrl) with status 200. */
export function createStubAdapter(getBody) {
  return jest.fn(async config => ({
    status: 200,
    headers: {},
    config,
    data: getBody(decodeURIComponent(axios.getUri(config))),
  }));
}
