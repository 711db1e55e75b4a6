import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MOTION_DURATION_MS, SCREEN_MARGIN} from '../../theme/index.js';
import SheetToolbar from './SheetToolbar.js';
import {useWordDetail} from './useWordDetail.js';
import WordDetailContent from './WordDetailContent.js';

/** Returns a ref whose element gets the screen reader's focus once the sheet is in view. */
function useInitialFocusRef(isCovered) {
  const ref = useRef(null);
  useEffect(() => {
    if (isCovered) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => AccessibilityInfo.sendAccessibilityEvent?.(ref.current, 'focus'),
      2 * MOTION_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isCovered]);
  return ref;
}

/** One word inside the sheet. It stays mounted while covered, so Back is no new opening. */
const SheetPage = ({
  selection,
  isCovered,
  onRetry,
  onOpenWord,
  onOpenSentence,
  ...toolbarProps
}) => {
  const {t} = useTranslation('wordDetail');
  const insets = useSafeAreaInsets();
  const detail = useWordDetail(selection, {onRetryAnalysis: onRetry});
  const headwordRef = useInitialFocusRef(isCovered);

  if (isCovered) {
    return null;
  }
  return (
    <>
      <SheetToolbar word={detail.word} {...toolbarProps} />
      <BottomSheetScrollView
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}>
        <WordDetailContent
          detail={detail}
          occurrenceTitle={t('occurrence.inSentence')}
          headwordRef={headwordRef}
          onOpenWord={onOpenWord}
          onOpenSentence={onOpenSentence}
        />
      </BottomSheetScrollView>
    </>
  );
};

export default SheetPage;
