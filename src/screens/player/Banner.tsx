import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/base/Text';
import {useAnnouncement} from '../../hooks/accessibility';
import {useIsWindowShort} from '../../hooks/useIsWindowShort';
import {joinLabels} from '../../i18n/formatText';
import {colors, radii, sizes, spacing} from '../../themes/theme';

interface Props {
  title: string;
  description?: string;
  icon?: ReactNode;
  isWarning?: boolean;
  /** Buttons displayed after the text. */
  children?: ReactNode;
}

/** A message above the video, which is also announced to screen readers. */
export function Banner({
  title,
  description,
  icon,
  isWarning = false,
  children,
}: Props): ReactElement {
  useAnnouncement(joinLabels(title, description));
  // In a short window, further lines would cover the seek bar.
  const descriptionLineCount = useIsWindowShort() ? 1 : 3;
  return (
    <View style={[styles.banner, isWarning && styles.warning]}>
      <View style={styles.message}>
        {icon}
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {description ? (
            <Text
              variant="caption"
              color="secondary"
              numberOfLines={descriptionLineCount}>
              {description}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line.border,
    backgroundColor: colors.player.button,
  },
  warning: {borderColor: colors.accent.warning},
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  texts: {flexShrink: 1},
});
