import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/controls/Button';
import {Chip} from '../../../components/controls/Chip';
import {Sheet} from '../../../components/overlays/Sheet';
import {countTitles} from '../../../database/titles';
import {useLiveLibraryQuery} from '../../../hooks/metadata/useLiveLibraryQuery';
import {joinDetails} from '../../../i18n/formatText';
import {
  countActiveCriteria,
  EMPTY_FILTER,
} from '../../../services/titles/titleFilter';
import type {TitleFilter, TitleKind} from '../../../types/library';
import {FilterFields} from './FilterFields';

interface Props {
  kind: TitleKind;
  filter: TitleFilter;
  onChange: (filter: TitleFilter) => void;
}

interface ResultButtonProps extends Pick<Props, 'kind' | 'filter'> {
  onPress: () => void;
}

function ResultButton({
  kind,
  filter,
  onPress,
}: ResultButtonProps): ReactElement {
  const {t} = useTranslation('titles');
  const {data: count} = useLiveLibraryQuery(
    ['resultCount', kind, filter],
    database => countTitles(database, kind, filter),
  );
  const label =
    count === undefined ? t('filter.apply') : t(`${kind}.showResults`, {count});
  return <Button label={label} onPress={onPress} />;
}

/** The sheet edits a draft, which applies to the grid however the sheet closes. */
export function FilterMenu({kind, filter, onChange}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(filter);
  const criterionCount = countActiveCriteria(filter);

  function openSheet(): void {
    setDraft(filter);
    setIsOpen(true);
  }

  function closeSheet(): void {
    setIsOpen(false);
    onChange(draft);
  }

  return (
    <>
      <Chip
        icon="tune-variant"
        label={joinDetails(t('filter.heading'), criterionCount)}
        isSelected={criterionCount > 0}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isOpen}
        title={t('filter.heading')}
        onClose={closeSheet}
        headerAction={
          <Button
            variant="text"
            label={t('filter.reset')}
            onPress={() => setDraft(EMPTY_FILTER)}
          />
        }
        footer={
          <ResultButton kind={kind} filter={draft} onPress={closeSheet} />
        }>
        <FilterFields kind={kind} filter={draft} onChange={setDraft} />
      </Sheet>
    </>
  );
}
