export const AUDIO_ASSETS = {};
