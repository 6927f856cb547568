import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {Icon} from '../../components/base/Icon';
import {BackButton} from '../../components/controls/BackButton';
import {IconButton} from '../../components/controls/IconButton';
import {colors, radii, sizes, spacing, typography} from '../../themes/theme';

/** Bounds the size of the stored search history. */
const MAX_QUERY_LENGTH = 300;

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchHeader({
  text,
  onChangeText,
  onSubmit,
}: Props): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.field}>
        <Icon name="magnify" color="tertiary" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('common:searchPlaceholder')}
          placeholder={t('common:actions.search')}
          placeholderTextColor={colors.text.tertiary}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          disableFullscreenUI
          enterKeyHint="search"
          keyboardAppearance="dark"
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            color="tertiary"
            background="none"
            label={t('clearText')}
            onPress={clearText}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accent.primary,
    backgroundColor: colors.surface.primary,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text.primary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
