import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {VariantSheet} from '../../../components/overlays/VariantSheet';
import {useStartPlayback} from '../../../hooks/billing/useStartPlayback';
import {useLibraryQuery} from '../../../hooks/libraryQueries';
import {useVariantChoices} from '../../../hooks/playback/useVariantChoices';
import {selectVariant} from '../../../services/playback/variants';
import {listEntries} from '../../../services/playlist/listEntries';
import type {Title} from '../../../types/library';
import {ActionChip} from '../detail/ActionChip';

/** Plays one variant of a movie that has several qualities or languages. */
export function VariantMenu({title}: {title: Title}): ReactElement | null {
  const {t} = useTranslation('titles');
  const startPlayback = useStartPlayback();
  const [isOpen, setIsOpen] = useState(false);
  const {contentKey} = title;
  const {data: entries = []} = useLibraryQuery(
    ['movieEntries', contentKey],
    database => listEntries(database, {contentKey}),
  );
  const {getVariantChoice, saveVariantChoice} = useVariantChoices();
  if (entries.length < 2) {
    return null;
  }
  return (
    <>
      <ActionChip
        icon="layers-outline"
        label={t('detail.versionCount', {count: entries.length})}
        onPress={() => setIsOpen(true)}
      />
      <VariantSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title.displayTitle}
        entries={entries}
        selectedEntryId={
          selectVariant(entries, getVariantChoice(contentKey))?.id
        }
        icon="play-circle"
        onSelect={entry => {
          saveVariantChoice(contentKey, entry);
          startPlayback({contentKey, entryId: entry.id});
        }}
      />
    </>
  );
}
