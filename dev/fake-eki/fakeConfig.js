// The reserved .invalid domain never resolves, so these URLs reach no server.
const ORIGIN = 'https://eki.invalid';

export const IMAGE_URL = `${ORIGIN}/files/images`;

export const FAKE_CONFIG = {
  ekilexApiKey: 'sample-key',
  ekilexUrl: `${ORIGIN}/api`,
  etlexUrl: `${ORIGIN}/etLex/api/v1.0`,
  audioUrl: `${ORIGIN}/files/audio`,
};
