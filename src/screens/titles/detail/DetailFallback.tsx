import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BackButton} from '../../../components/controls/BackButton';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {Screen} from '../../../components/layout/Screen';
import {spacing} from '../../../themes/theme';
import {DetailSkeleton} from './DetailSkeleton';

/** A detail screen that is loading, has failed, or whose title is gone. */
export function DetailFallback({query}: {query: UseQueryResult}): ReactElement {
  const {t} = useTranslation('titles');
  return (
    <Screen>
      <View style={styles.header}>
        <BackButton />
      </View>
      {query.isSuccess ? (
        <EmptyState
          icon="movie-off-outline"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
        />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
