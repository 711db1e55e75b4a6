export {default as AppText} from './AppText.js';
export {default as Banner} from './Banner.js';
export {default as Button} from './Button.js';
export {default as Card} from './Card.js';
export {default as CardRow} from './CardRow.js';
export {default as ConfirmDialog} from './ConfirmDialog.js';
export {default as Divider} from './Divider.js';
export {default as ErrorState} from './ErrorState.js';
export {default as FailureBanner} from './FailureBanner.js';
export {default as GlossText} from './GlossText.js';
export {default as Icon} from './Icon.js';
export {default as IconButton} from './IconButton.js';
export {default as InputDelayView} from './InputDelayView.js';
export {default as LanguageList} from './LanguageList.js';
export {default as LanguageTag} from './LanguageTag.js';
export {default as LetterKeys} from './LetterKeys.js';
export {default as LevelBadge} from './LevelBadge.js';
export {default as ListRow} from './ListRow.js';
export {default as LoadingView} from './LoadingView.js';
export {default as Logo} from './Logo.js';
export {default as Pill} from './Pill.js';
export {default as ProgressRing} from './ProgressRing.js';
export {default as RoundSummary} from './RoundSummary.js';
export {default as Screen} from './Screen.js';
export {default as ScreenFooter} from './ScreenFooter.js';
export {default as ScreenHeader} from './ScreenHeader.js';
export {
  default as ScreenScrollView,
  screenContentStyle,
} from './ScreenScrollView.js';
export {default as ScreenTitle} from './ScreenTitle.js';
export {default as SectionLabel} from './SectionLabel.js';
export {default as SessionHeader} from './SessionHeader.js';
export {showToast} from './showToast.js';
export {default as Skeleton} from './Skeleton.js';
export {default as StateView} from './StateView.js';
export {
  default as SwipeToDelete,
  SWIPE_LIST_WINDOW_SIZE,
} from './SwipeToDelete.js';
export {default as ToastHost} from './ToastHost.js';
export {default as Touchable} from './Touchable.js';
export {useAnnouncement} from './useAnnouncement.js';
export {useScreenActions} from './useScreenActions.js';
export {default as WordRow} from './WordRow.js';
