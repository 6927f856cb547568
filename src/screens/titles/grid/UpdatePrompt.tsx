import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {useStores} from '../../../hooks/appContexts';
import {useSummaryListener} from '../../../hooks/metadata/useSummaryListener';
import {getContentKind} from '../../../services/playlist/contentKey';
import {colors} from '../../../themes/theme';
import type {TitleKind} from '../../../types/library';

interface Props {
  kind: TitleKind;
  onUpdate: () => void;
}

/**
 * Offers to sort and filter again after details change, so no card moves
 * unasked. A new `key` hides it.
 */
export function UpdatePrompt({kind, onUpdate}: Props): ReactElement | null {
  const {t} = useTranslation('titles');
  const {corrections} = useStores();
  const [isOutdated, setIsOutdated] = useState(false);
  useSummaryListener(changes => {
    const {activeRecords} = corrections.getState();
    const hasNewDetails = changes.some(
      ({contentKey, summary}) =>
        getContentKind(contentKey) === kind &&
        (summary.metaStatus === 'found' || activeRecords.has(contentKey)),
    );
    if (hasNewDetails) {
      setIsOutdated(true);
    }
  });

  if (!isOutdated) {
    return null;
  }
  return (
    <Button
      variant="text"
      icon="refresh"
      label={t('grid.update')}
      style={styles.bar}
      onPress={onUpdate}
    />
  );
}

const styles = StyleSheet.create({
  bar: {borderRadius: 0, backgroundColor: colors.background.row},
});
