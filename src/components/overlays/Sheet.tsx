import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {radii, spacing} from '../../themes/theme';
import {Text} from '../base/Text';
import {IconButton} from '../controls/IconButton';
import {type ModalProps, ModalSurface} from './ModalSurface';

interface Props extends ModalProps {
  title: string;
  subtitle?: string;
  /** Displayed before the title. */
  image?: ReactNode;
  /** Displayed before the close button. */
  headerAction?: ReactNode;
  /** Stays fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  isVisible,
  onClose,
  title,
  subtitle,
  image,
  headerAction,
  footer,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  // With large text and the keyboard, a fixed header would leave no room for the content.
  const isTextLarge = useIsTextLarge();
  const header = (
    <View style={styles.header}>
      {!isTextLarge && image}
      <View style={styles.titles}>
        <Text
          variant="heading"
          role="heading"
          numberOfLines={isTextLarge ? 8 : 2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="smallBody" color="tertiary">
            {subtitle}
          </Text>
        )}
      </View>
      {headerAction}
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
    </View>
  );

  return (
    <ModalSurface
      isVisible={isVisible}
      onClose={onClose}
      position="bottom"
      style={[styles.sheet, {paddingBottom: bottom + spacing.lg}]}>
      {!isTextLarge && header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.scroll}>
        {isTextLarge && header}
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </ModalSurface>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderBottomWidth: 0,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingVertical: spacing.lg,
  },
  titles: {flex: 1},
  scroll: {flexGrow: 0},
  content: {gap: spacing.sm, paddingHorizontal: 20},
  footer: {gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.lg},
});
