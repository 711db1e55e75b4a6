import {AUDIO_ASSETS} from './audioAssets.js';
import {PICTURE_ASSETS} from './pictureAssets.js';

const ASSETS_BY_KIND = {audio: AUDIO_ASSETS, image: PICTURE_ASSETS};

/** Resolves a media URL of the fake EKI to a bundled asset; rejects if there is none. */
export async function resolveSampleMediaSource({kind, url}) {
  const fileName = url.split('/').at(-1);
  const loadAsset = ASSETS_BY_KIND[kind][fileName];
  if (!loadAsset) {
    throw new Error(`The sample has no ${kind} asset for url "${url}".`);
  }
  return loadAsset();
}
