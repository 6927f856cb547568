import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/controls/Chip';
import {OptionRow} from '../../../components/controls/OptionRow';
import {Sheet} from '../../../components/overlays/Sheet';
import {TITLE_SORTS, type TitleSort} from '../../../types/library';

interface Props {
  sort: TitleSort;
  onChange: (sort: TitleSort) => void;
}

export function SortMenu({sort, onChange}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="sort"
        trailingIcon="chevron-down"
        label={t('sort.label', {order: t(`sort.${sort}`)})}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('sort.heading')}
        onClose={() => setIsOpen(false)}>
        {TITLE_SORTS.map(option => (
          <OptionRow
            key={option}
            label={t(`sort.${option}`)}
            isSelected={option === sort}
            onPress={() => {
              setIsOpen(false);
              onChange(option);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
