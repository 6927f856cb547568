import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../../components/controls/Button';
import {Poster} from '../../../components/media/Poster';
import {useDependencies} from '../../../hooks/appContexts';
import {usePosterSource} from '../../../hooks/metadata/usePosterSource';
import {useIsTextLarge} from '../../../hooks/useIsTextLarge';
import {usePreference} from '../../../hooks/usePreference';
import {gradients, spacing} from '../../../themes/theme';
import type {Title} from '../../../types/library';
import {TitleFacts} from './TitleFacts';

/** The height of the backdrop between the status bar and the poster. */
const POSTER_OFFSET_DP = 100;

interface Props {
  title: Title;
  lengthText: string | null;
  /** The padding of the parent, which the backdrop extends through. */
  sidePadding: number;
  wasRequested: boolean;
}

/** Opening a title sends nothing, so a poster that is not cached loads on request. */
export function DetailHero({
  title,
  lengthText,
  sidePadding,
  wasRequested,
}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const {CachedImage, Gradient} = useDependencies();
  const {top} = useSafeAreaInsets();
  const isStacked = useIsTextLarge();
  const [isEnrichEnabled] = usePreference('enrichEnabled');
  const [wasPosterRequested, setWasPosterRequested] = useState(false);
  const [missingUrl, setMissingUrl] = useState<string>();
  const {url, isCacheOnly} = usePosterSource(
    title,
    !wasRequested && !wasPosterRequested,
  );
  const canLoadPoster = isEnrichEnabled && isCacheOnly && url === missingUrl;

  return (
    <View
      style={{
        marginHorizontal: -sidePadding,
        paddingHorizontal: sidePadding,
        paddingTop: top + POSTER_OFFSET_DP,
      }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <Gradient colors={gradients.highlight} style={styles.image}>
          {url !== null && (
            <CachedImage
              url={url}
              resizeMode="cover"
              isCacheOnly={isCacheOnly}
              onError={() => setMissingUrl(url)}
            />
          )}
        </Gradient>
        <Gradient colors={gradients.backdrop} style={StyleSheet.absoluteFill} />
      </View>
      <View style={[styles.content, !isStacked && styles.row]}>
        <View style={isStacked ? styles.stackedPoster : styles.poster}>
          <Poster title={title} isCacheOnly={isCacheOnly} />
          {canLoadPoster && (
            <Button
              variant="text"
              label={t('detail.loadPoster')}
              onPress={() => setWasPosterRequested(true)}
            />
          )}
        </View>
        <View style={!isStacked && styles.facts}>
          <TitleFacts title={title} lengthText={lengthText} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {overflow: 'hidden'},
  // Crops the lower part of the poster, which usually holds its lettering.
  image: {height: '150%'},
  content: {gap: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  poster: {width: '33%', maxWidth: 180},
  stackedPoster: {width: 140},
  facts: {flex: 1},
});
