import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/base/Text';
import {Button} from '../../../components/controls/Button';
import {colors, spacing} from '../../../themes/theme';
import type {MetadataSource} from '../../../types/metadata';
import {SourceCredit} from './SourceCredit';

interface Props {
  sources: MetadataSource[];
  onCorrectMatch: () => void;
}

export function DetailFooter({sources, onCorrectMatch}: Props): ReactElement {
  const {t} = useTranslation('titles');
  return (
    <View style={styles.footer}>
      <View style={styles.row}>
        <Text variant="caption" color="tertiary">
          {t('metadata.credit')}
        </Text>
        <Button
          variant="text"
          label={t('correction.heading')}
          onPress={onCorrectMatch}
        />
      </View>
      {sources.map(source => (
        <SourceCredit key={source.name} source={source} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    marginTop: spacing.md,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line.divider,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
