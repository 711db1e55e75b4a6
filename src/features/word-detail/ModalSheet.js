import BottomSheet, {BottomSheetBackdrop} from '@gorhom/bottom-sheet';
import {useEffect, useEffectEvent, useRef} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MOTION_DURATION_MS, useColors} from '../../theme/index.js';

const SNAP_POINTS = ['74%', '98%'];
const ANIMATION_CONFIG = {duration: MOTION_DURATION_MS};

// Screen readers use the Close button: the backdrop ignores their activation.
const Backdrop = ({style, ...props}) => {
  const colors = useColors();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, {backgroundColor: colors.backdrop}]}
    />
  );
};

// The library's own background announces an English label to screen readers.
const Background = ({style}) => {
  const colors = useColors();
  return (
    <View
      testID="sheet-background"
      style={[
        style,
        styles.background,
        {backgroundColor: colors.background, borderColor: colors.divider},
      ]}
    />
  );
};

function useAndroidBack(isEnabled, onBack) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}

/**
 * A modal bottom sheet that slides in when it mounts and out when isOpen becomes
 * false. A swipe, the backdrop, Android Back and VoiceOver's escape call onClose.
 */
const ModalSheet = ({isOpen, onClose, children}) => {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  useAndroidBack(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current.forceClose();
    }
  }, [isOpen]);

  return (
    <View
      // A flattened view would lose its accessibility props.
      collapsable={false}
      accessibilityViewIsModal={isOpen}
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, isOpen ? styles.open : styles.closing]}
      onAccessibilityEscape={() => onClose()}>
      <BottomSheet
        ref={sheetRef}
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={SNAP_POINTS}
        topInset={insets.top}
        enableDynamicSizing={false}
        enablePanDownToClose
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={null}
        onClose={() => isOpen && onClose()}>
        {children}
      </BottomSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  open: {pointerEvents: 'box-none'},
  // Absorbs the second tap of a double tap.
  closing: {pointerEvents: 'box-only'},
  background: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    pointerEvents: 'none',
  },
});

export default ModalSheet;
