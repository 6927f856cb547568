import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/base/Text';
import {Chip} from '../../components/controls/Chip';
import {ChipGroup} from '../../components/controls/ChipGroup';
import {Touchable} from '../../components/controls/Touchable';
import {SectionHeading} from '../../components/layout/Section';

interface Props {
  queries: string[];
  onSelect: (query: string) => void;
  onClear: () => void;
}

export function RecentQueries({
  queries,
  onSelect,
  onClear,
}: Props): ReactElement {
  const {t} = useTranslation('search');
  return (
    <>
      <View style={styles.header}>
        <SectionHeading title={t('history')} />
        <Touchable
          aria-label={t('clearHistory')}
          onPress={onClear}
          style={styles.clear}>
          <Text variant="smallLabel" color="accent">
            {t('clear')}
          </Text>
        </Touchable>
      </View>
      <ChipGroup>
        {queries.map(query => (
          <Chip
            key={query}
            icon="history"
            label={query}
            aria-label={t('searchAgain', {query})}
            onPress={() => onSelect(query)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  clear: {alignItems: 'center', justifyContent: 'center'},
});
