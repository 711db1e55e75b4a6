// Asset names are ASCII. These substitutes keep "töö" and "too" distinct.
const ASCII_SUBSTITUTES = {
  õ: '6',
  ä: '2',
  ö: '8',
  ü: 'y',
  š: 'sh',
  ž: 'zh',
};

/** Returns "s6ber.mp3" for sõber, or null: only entries with a level have audio. */
export function getAudioFileName({lemma, cefr}) {
  if (!cefr) {
    return null;
  }
  const baseName = lemma
    .toLowerCase()
    .replace(/[^a-z]/g, character => ASCII_SUBSTITUTES[character] ?? '-');
  return `${baseName}.mp3`;
}

/** Returns the Twemoji file name for the emoji of a sense, or null if it has none. */
export function getPictureFileName({emoji}) {
  return emoji ? `${emoji.codePointAt(0).toString(16)}.svg` : null;
}
