import PlayButton from './PlayButton.js';

/**
 * Plays the pronunciation of lemma. With canAutoplay it also plays each new
 * audioUrl if the autoplay setting is on. Without audioUrl it renders nothing
 * and creates no native player.
 */
const AudioButton = ({audioUrl, ...props}) =>
  audioUrl ? (
    <PlayButton key={audioUrl} audioUrl={audioUrl} {...props} />
  ) : null;

export default AudioButton;
