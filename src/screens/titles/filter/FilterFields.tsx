import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {SkeletonRows} from '../../../components/feedback/Skeleton';
import {getTitleFacets} from '../../../database/titleFacets';
import {useLiveLibraryQuery} from '../../../hooks/metadata/useLiveLibraryQuery';
import {spacing} from '../../../themes/theme';
import type {TitleKind} from '../../../types/library';
import {EnrichmentProgress} from './EnrichmentProgress';
import type {FilterFieldProps} from './filterFieldProps';
import {GenreField} from './GenreField';
import {GroupField} from './GroupField';
import {RatingField} from './RatingField';
import {YearRangeField} from './YearRangeField';

interface Props extends Omit<FilterFieldProps, 'facets'> {
  kind: TitleKind;
}

export function FilterFields({kind, ...fieldProps}: Props): ReactElement {
  const query = useLiveLibraryQuery(['titleFacets', kind], database =>
    getTitleFacets(database, kind),
  );
  const facets = query.data;
  if (!facets) {
    return (
      <QueryFallback
        query={query}
        skeleton={<SkeletonRows style={styles.skeleton} />}
      />
    );
  }
  return (
    <View style={styles.fields}>
      <GenreField facets={facets} {...fieldProps} />
      <YearRangeField facets={facets} {...fieldProps} />
      <RatingField {...fieldProps} />
      <GroupField facets={facets} {...fieldProps} />
      <EnrichmentProgress facets={facets} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.lg},
  skeleton: {paddingHorizontal: 0},
});
