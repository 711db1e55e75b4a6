import {screen} from '@testing-library/react-native';
import {advanceTime, launchApp, openTab, pressControl} from './launchApp.js';

const SESSION_LOAD_TIME_MS = 1000;
export const PLACEMENT_LOAD_TIME_MS = 4000;

/** Launches the app on the Learn tab, with a fixed placement sample. */
export async function launchAtLearnTab(options) {
  const app = await launchApp(options);
  await openTab('Learn');
  return app;
}

/** Lets a chain of loads finish: each one starts only once the previous result has rendered. */
export async function waitForLoads(durationMs = SESSION_LOAD_TIME_MS) {
  await advanceTime(1);
  await advanceTime(durationMs);
  await advanceTime(1);
}

const READING_TIME_MS = 300;
const matchLevelName = level => new RegExp(`^${level} `);

export const getLevelCard = level =>
  screen.getByRole('button', {name: matchLevelName(level)});

/** Returns the Estonian word of the current card or placement item. */
export const getPromptLemma = () => screen.getByRole('heading').props.children;

export async function startLevelSession(level) {
  await pressControl(matchLevelName(level));
  await waitForLoads();
}

/** Reveals the current card, presses label and returns the card's lemma. */
export async function answerCard(label) {
  const lemma = getPromptLemma();
  await pressControl('Reveal');
  await advanceTime(READING_TIME_MS);
  await pressControl(label);
  await waitForLoads();
  return lemma;
}

export async function answerCards(label, cardCount) {
  const lemmas = [];
  while (lemmas.length < cardCount) {
    lemmas.push(await answerCard(label));
  }
  return lemmas;
}

export async function openPlacementIntro() {
  await pressControl('Placement test');
  await waitForLoads(PLACEMENT_LOAD_TIME_MS);
}

export async function startPlacementTest() {
  await openPlacementIntro();
  await pressControl('Start the test');
}

/** Launches the app on the Favorites tab, with words starred. */
export async function launchWithFavorites(words, options) {
  const seed = ({favorites}) => words.forEach(favorites.getState().addFavorite);
  const app = await launchApp({seed, ...options});
  await openTab('Favorites');
  return app;
}

export async function startFavoritesSession() {
  await pressControl(/^Study/);
  await waitForLoads();
}
