import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon} from '../../components/base/Icon';
import {Text} from '../../components/base/Text';
import {Touchable} from '../../components/controls/Touchable';
import {colors, radii, spacing} from '../../themes/theme';

interface Props {
  /** A swipe opens the row; a change to false closes it. */
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
  onRemove: () => void;
  /** Must be opaque, because it covers the Remove button. */
  children: ReactNode;
}

export function SwipeToRemove({
  isOpen,
  onOpen,
  onClose,
  onRemove,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('lists');
  const swipeableRef = useRef<SwipeableMethods>(null);
  const wasOpenRef = useRef(false);

  useEffect(() => {
    if (wasOpenRef.current && !isOpen) {
      swipeableRef.current?.close();
    }
    wasOpenRef.current = isOpen;
  }, [isOpen]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      onSwipeableWillOpen={onOpen}
      onSwipeableWillClose={onClose}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <Touchable
          aria-label={t('remove')}
          aria-hidden={!isOpen}
          focusable={isOpen}
          onPress={onRemove}
          style={styles.action}>
          <Icon name="delete" />
          <Text variant="badge">{t('remove')}</Text>
        </Touchable>
      )}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: {marginBottom: spacing.sm},
  content: {marginHorizontal: spacing.lg},
  action: {
    minWidth: 78,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    // The inset of 1 keeps the antialiased corners behind a closed row.
    marginVertical: 1,
    marginRight: spacing.lg + 1,
    // The row's own margin is part of the gap.
    marginLeft: spacing.sm - spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.accent.danger,
  },
});
