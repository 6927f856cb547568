import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/base/Text';
import {Button} from '../../../components/controls/Button';
import {colors, spacing} from '../../../themes/theme';
import type {TitleDetails} from '../../../types/metadata';
import {CorrectionSheet} from './CorrectionSheet';
import {SourceCredit} from './SourceCredit';

interface Props {
  details: TitleDetails;
  onMatchChange: () => void;
}

export function DetailFooter({details, onMatchChange}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const [isCorrecting, setIsCorrecting] = useState(false);
  return (
    <View style={styles.footer}>
      <View style={styles.row}>
        {details.record && (
          <Text variant="caption" color="tertiary">
            {t('metadata.credit')}
          </Text>
        )}
        <Button
          variant="text"
          label={t('correction.heading')}
          onPress={() => setIsCorrecting(true)}
        />
      </View>
      {details.record?.sources.map(source => (
        <SourceCredit key={source.name} source={source} />
      ))}
      <CorrectionSheet
        details={details}
        isVisible={isCorrecting}
        onClose={() => setIsCorrecting(false)}
        onMatchChange={onMatchChange}
      />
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
