import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../../components/controls/ChipGroup';
import {useFavorite} from '../../../hooks/useFavorite';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {createTrailerSearchUrl} from '../../../services/metadata/createTrailerSearchUrl';
import type {TitleDetails} from '../../../types/metadata';
import {ActionChip} from './ActionChip';

interface Props {
  details: TitleDetails;
  /** Further chips. */
  children?: ReactNode;
}

export function TitleActions({
  details: {title, record},
  children,
}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const openLink = useOpenLink();
  const {isFavorite, toggleFavorite} = useFavorite(title.contentKey);
  return (
    <ChipGroup>
      {record && (
        <ActionChip
          role="link"
          icon="open-in-new"
          label={t(
            record.trailerUrl ? 'detail.trailer' : 'detail.searchTrailer',
          )}
          onPress={() =>
            openLink(record.trailerUrl ?? createTrailerSearchUrl(record))
          }
        />
      )}
      <ActionChip
        icon={isFavorite ? 'heart' : 'heart-outline'}
        label={t('detail.favorite')}
        isSelected={isFavorite}
        onPress={toggleFavorite}
      />
      {children}
    </ChipGroup>
  );
}
