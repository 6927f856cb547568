import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {useSummaryListener} from '../../../hooks/metadata/useSummaryListener';
import {getContentKind} from '../../../services/playlist/contentKey';
import {colors} from '../../../themes/theme';
import type {TitleKind} from '../../../types/library';

interface Props {
  kind: TitleKind;
  onUpdate: () => void;
}

/** Offers to sort and filter again after records arrive, so no card moves unasked. */
export function UpdatePrompt({kind, onUpdate}: Props): ReactElement | null {
  const {t} = useTranslation('titles');
  const [isOutdated, setIsOutdated] = useState(false);
  useSummaryListener(changes => {
    const hasNewRecord = changes.some(
      ({contentKey, summary}) =>
        summary.metaStatus === 'found' && getContentKind(contentKey) === kind,
    );
    if (hasNewRecord) {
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
      onPress={() => {
        setIsOutdated(false);
        onUpdate();
      }}
    />
  );
}

const styles = StyleSheet.create({
  bar: {borderRadius: 0, backgroundColor: colors.background.row},
});
