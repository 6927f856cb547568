import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsMotionReduced} from '../../hooks/accessibility';
import {useDependencies} from '../../hooks/appContexts';
import {colors, gradients, spacing} from '../../themes/theme';

export interface ModalProps {
  isVisible: boolean;
  /** Called for the backdrop, the Android back button and the escape gesture. */
  onClose: () => void;
  /** False renders over the parent view instead of in a native modal. */
  coverScreen?: boolean;
}

interface Props extends ModalProps {
  position: 'bottom' | 'center';
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The backdrop, surface and transition that sheets and dialogs share. */
export function ModalSurface({
  isVisible,
  onClose,
  coverScreen = true,
  position,
  style,
  children,
}: Props): ReactElement {
  const {Gradient} = useDependencies();
  const {width, height} = useWindowDimensions();
  const {top} = useSafeAreaInsets();
  const isSliding = !useIsMotionReduced() && position === 'bottom';
  return (
    <Modal
      isVisible={isVisible}
      coverScreen={coverScreen}
      onBackButtonPress={onClose}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      backdropOpacity={0.75}
      customBackdrop={
        <Pressable aria-hidden onPress={onClose} style={styles.backdrop} />
      }
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          styles[position],
          {paddingTop: top + spacing.md},
        ]}>
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.surface, style]}>
          <Gradient colors={gradients.sheet} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.player.background},
  container: {flex: 1, alignItems: 'center', pointerEvents: 'box-none'},
  bottom: {justifyContent: 'flex-end'},
  center: {justifyContent: 'center'},
  surface: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line.divider,
  },
});
