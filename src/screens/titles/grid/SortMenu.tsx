import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/controls/Chip';
import {OptionRow} from '../../../components/controls/OptionRow';
import {Sheet} from '../../../components/overlays/Sheet';
import type {TitleSort} from '../../../types/library';

const SORT_OPTIONS: TitleSort[] = ['name', 'recentlyAdded', 'rating'];

interface Props {
  sort: TitleSort;
  onChange: (sort: TitleSort) => void;
}

export function SortMenu({sort, onChange}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon="sort"
        trailingIcon="chevron-down"
        label={t('sort.label', {order: t(`sort.${sort}`)})}
        onPress={() => setOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('sort.heading')}
        onClose={() => setOpen(false)}>
        {SORT_OPTIONS.map(option => (
          <OptionRow
            key={option}
            label={t(`sort.${option}`)}
            isSelected={option === sort}
            onPress={() => {
              setOpen(false);
              onChange(option);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
