import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '../../i18n/formatText';
import {
  listVariantOptions,
  type VariantOption,
} from '../../services/playback/variants';
import type {Entry} from '../../types/library';
import type {IconName} from '../base/Icon';
import {OptionRow} from '../controls/OptionRow';
import type {ModalProps} from './ModalSurface';
import {Sheet} from './Sheet';

interface Props extends ModalProps {
  title: string;
  image?: ReactNode;
  /** Best quality first, as listEntries returns them. */
  entries: readonly Entry[];
  selectedEntryId?: string;
  /** Displayed on every option. Defaults to a check mark on the selected one. */
  icon?: IconName;
  onSelect: (entry: Entry) => void;
}

/** Selecting an option also closes the sheet. */
export function VariantSheet({
  entries,
  selectedEntryId,
  icon,
  onSelect,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation('player');

  function describeOption({
    entry,
    language,
    playlistName,
    streamNumber,
  }: VariantOption): string {
    const differences = joinDetails(
      language,
      playlistName,
      streamNumber !== null && t('variants.streamNumber', {streamNumber}),
    );
    return differences === '' && entry.quality !== null
      ? t(`variants.hints.${entry.quality}`)
      : differences;
  }

  return (
    <Sheet subtitle={t('variants.prompt')} {...sheetProps}>
      {listVariantOptions(entries).map(option => (
        <OptionRow
          key={option.entry.id}
          tag={option.entry.quality}
          label={t(`variants.names.${option.entry.quality ?? 'unlabeled'}`)}
          description={describeOption(option)}
          isSelected={option.entry.id === selectedEntryId}
          icon={icon}
          onPress={() => {
            sheetProps.onClose();
            onSelect(option.entry);
          }}
        />
      ))}
    </Sheet>
  );
}
