import {Directory, File, Paths} from 'expo-file-system';

const AUDIO_DIRECTORY_NAME = 'audio';
const DOWNLOAD_TIMEOUT_MS = 8000;
const MARKUP_FIRST_BYTE = '<'.charCodeAt(0);

const pendingDownloadsByUrl = new Map();

// EKI answers a missing file with an empty 200, and a proxy may answer with HTML.
function isAudioContent(bytes) {
  return bytes.length > 0 && bytes[0] !== MARKUP_FIRST_BYTE;
}

async function downloadAudioFile(url, targetFile) {
  const directory = targetFile.parentDirectory;
  directory.create({idempotent: true, intermediates: true});

  // Android streams into the destination, so a failed download leaves a partial file.
  const partialFile = new File(directory, `${targetFile.name}.part`);
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    await File.downloadFileAsync(url, partialFile, {
      idempotent: true,
      signal: controller.signal,
    });
    if (!isAudioContent(await partialFile.bytes())) {
      throw new Error(`The response from url ${url} contains no audio.`);
    }
    await partialFile.move(targetFile);
  } catch (error) {
    if (partialFile.exists) {
      partialFile.delete();
    }
    throw error;
  } finally {
    clearTimeout(timeoutId);
  }
}

async function resolveAudioSource(url) {
  const directory = new Directory(Paths.cache, AUDIO_DIRECTORY_NAME);
  // The name keeps the URL's extension, from which iOS infers the format.
  const fileName = encodeURIComponent(url).replace(/%/g, '_');
  const file = new File(directory, fileName);

  if (!file.exists && !pendingDownloadsByUrl.has(url)) {
    const download = downloadAudioFile(url, file).finally(() =>
      pendingDownloadsByUrl.delete(url),
    );
    pendingDownloadsByUrl.set(url, download);
  }
  await pendingDownloadsByUrl.get(url);
  return {uri: file.uri};
}

/**
 * Resolves to a source for expo-audio (kind 'audio') or expo-image ('image').
 * Audio is downloaded once into the cache directory and then plays offline; the
 * promise rejects if the file is missing. expo-image has its own disk cache.
 */
export async function resolveDeviceMediaSource({kind, url}) {
  return kind === 'audio' ? resolveAudioSource(url) : {uri: url};
}
