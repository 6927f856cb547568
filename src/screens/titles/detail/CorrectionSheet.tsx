import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {TextField} from '../../../components/controls/TextField';
import type {ModalProps} from '../../../components/overlays/ModalSurface';
import {Sheet} from '../../../components/overlays/Sheet';
import {useCorrection} from '../../../hooks/metadata/useCorrection';
import {joinDetails} from '../../../i18n/formatText';
import {
  MAX_TITLE_LENGTH,
  MAX_YEAR,
  MIN_YEAR,
} from '../../../services/metadata/metadataRecord';
import {parseCorrection} from '../../../services/metadata/parseCorrection';
import type {TitleDetails} from '../../../types/metadata';
import type {MatchCorrection} from '../../../types/records';

interface Props extends ModalProps {
  details: TitleDetails;
  /** Called when the title has a new query to request. */
  onMatchChange: () => void;
}

/** The typed text is kept while the sheet is closed. */
export function CorrectionSheet({
  details: {title, record},
  isVisible,
  onClose,
  onMatchChange,
}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const [correction, setCorrection] = useCorrection(title.contentKey);
  const match =
    correction?.type === 'replaced'
      ? correction
      : {title: title.lookupTitle, year: title.year};
  const [titleText, setTitleText] = useState(match.title);
  const [yearText, setYearText] = useState(String(match.year ?? ''));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const form = parseCorrection(titleText, yearText);

  function saveCorrection(value: MatchCorrection | null): void {
    setCorrection(value);
    onClose();
    if (value?.type !== 'removed') {
      onMatchChange();
    }
  }

  function restoreMatch(): void {
    setTitleText(title.lookupTitle);
    setYearText(String(title.year ?? ''));
    saveCorrection(null);
  }

  function submitForm(): void {
    Keyboard.dismiss();
    setWasSubmitted(true);
    if (form.correction) {
      saveCorrection(form.correction);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('correction.heading')}
      subtitle={
        record
          ? t('correction.matchedTo', {
              match: joinDetails(record.title, record.year),
            })
          : undefined
      }
      footer={<Button label={t('correction.save')} onPress={submitForm} />}>
      <TextField
        label={t('correction.title')}
        value={titleText}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
        errorMessage={
          wasSubmitted && !form.isTitleValid
            ? t('correction.invalidTitle')
            : null
        }
        onChangeText={setTitleText}
        onSubmitEditing={submitForm}
      />
      <TextField
        label={t('correction.year')}
        value={yearText}
        maxLength={String(MAX_YEAR).length}
        inputMode="numeric"
        errorMessage={
          wasSubmitted && !form.isYearValid
            ? t('correction.invalidYear', {
                minYear: MIN_YEAR,
                maxYear: MAX_YEAR,
              })
            : null
        }
        onChangeText={setYearText}
        onSubmitEditing={submitForm}
      />
      {correction && (
        <Button
          variant="text"
          icon="restore"
          label={t('correction.restore')}
          onPress={restoreMatch}
        />
      )}
      {record && (
        <Button
          variant="text"
          icon="close-circle-outline"
          label={t('correction.remove')}
          onPress={() => saveCorrection({type: 'removed'})}
        />
      )}
    </Sheet>
  );
}
