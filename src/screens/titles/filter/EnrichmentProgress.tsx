import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/base/Icon';
import {Text} from '../../../components/base/Text';
import {ProgressBar} from '../../../components/feedback/ProgressBar';
import {cardStyles} from '../../../components/layout/Card';
import {usePreference} from '../../../hooks/usePreference';
import {radii, spacing} from '../../../themes/theme';
import type {TitleFacets} from '../../../types/library';

interface Props {
  facets: TitleFacets;
}

export function EnrichmentProgress({
  facets: {foundCount, pendingCount, totalCount},
}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const [isEnrichEnabled] = usePreference('enrichEnabled');
  const pendingHint = t(
    isEnrichEnabled ? 'filter.detailsLoading' : 'metadata.disabledMessage',
  );
  return (
    <View accessible style={[cardStyles.card, styles.card]}>
      <Icon name="information-outline" size={20} color="accent" />
      <View style={styles.content}>
        <View>
          <Text variant="smallLabel">
            {t('filter.detailsCount', {foundCount, totalCount})}
          </Text>
          {foundCount < totalCount && (
            <Text variant="caption" color="secondary">
              {pendingCount > 0 ? pendingHint : t('filter.detailsIncomplete')}
            </Text>
          )}
        </View>
        <ProgressBar fraction={foundCount / Math.max(1, totalCount)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  content: {flex: 1, gap: spacing.sm},
});
