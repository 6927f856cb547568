import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDetailsRequest} from '../../../hooks/metadata/useDetailsRequest';
import {useContentPadding} from '../../../hooks/useContentPadding';
import {colors, sizes, spacing} from '../../../themes/theme';
import type {Episode} from '../../../types/library';
import type {TitleDetails} from '../../../types/metadata';
import {CastList} from './CastList';
import {CorrectionSheet} from './CorrectionSheet';
import {DetailFooter} from './DetailFooter';
import {DetailHero} from './DetailHero';
import {DetailTopBar} from './DetailTopBar';
import {MissingDetails} from './MissingDetails';
import {Plot} from './Plot';

/** The scroll offset at which the poster reaches the top bar. */
const OPAQUE_TOP_BAR_OFFSET_DP = 40;

interface Props {
  details: TitleDetails;
  /** The duration or the number of seasons. */
  lengthText: string | null;
  controls: ReactNode;
  seasonPicker?: ReactNode;
  episodes?: Episode[];
  renderEpisode?: ListRenderItem<Episode>;
}

/** The part that Movie Detail and Show Detail share. */
export function DetailLayout({
  details,
  lengthText,
  controls,
  seasonPicker,
  episodes,
  renderEpisode,
}: Props): ReactElement {
  const {title, record} = details;
  const request = useDetailsRequest(title);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const {width} = useWindowDimensions();
  const {paddingBottom} = useContentPadding();
  const paddingHorizontal = Math.max(
    spacing.lg,
    (width - sizes.maxContentWidth) / 2,
  );

  const header = (
    <View style={styles.header}>
      <DetailHero
        title={title}
        lengthText={lengthText}
        sidePadding={paddingHorizontal}
        wasRequested={request.wasRequested}
      />
      {controls}
      {record ? (
        <>
          <Plot text={record.plot} />
          <CastList names={record.cast} isSingleRow={title.kind === 'show'} />
        </>
      ) : (
        <MissingDetails
          title={title}
          request={request}
          onCorrectMatch={() => setIsCorrecting(true)}
        />
      )}
      {seasonPicker}
    </View>
  );

  return (
    <View style={styles.screen}>
      <DetailTopBar title={title.displayTitle} isOpaque={isScrolled} />
      <FlashList
        data={episodes}
        renderItem={renderEpisode}
        keyExtractor={episode => episode.contentKey}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={header}
        ListFooterComponent={
          record && (
            <DetailFooter
              sources={record.sources}
              onCorrectMatch={() => setIsCorrecting(true)}
            />
          )
        }
        onScroll={event =>
          setIsScrolled(
            event.nativeEvent.contentOffset.y > OPAQUE_TOP_BAR_OFFSET_DP,
          )
        }
        contentContainerStyle={{paddingHorizontal, paddingBottom}}
      />
      <CorrectionSheet
        details={details}
        isVisible={isCorrecting}
        onClose={() => setIsCorrecting(false)}
        onMatchChange={request.requestDetails}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background.primary},
  header: {gap: spacing.lg, paddingBottom: spacing.md},
});
