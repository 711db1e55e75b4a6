export {default as FlashcardsScreen} from './FlashcardsScreen.js';
export {default as LearnScreen} from './LearnScreen.js';
export {default as LevelProgressChart} from './LevelProgressChart.js';
export {default as LevelTile} from './LevelTile.js';
export {default as MissedWordList} from './MissedWordList.js';
export {playAnswerHaptics} from './playAnswerHaptics.js';
export {default as PromptWord} from './PromptWord.js';
export {useLevelProgress} from './useLevelProgress.js';
