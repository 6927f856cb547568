import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/controls/Button';
import {Notice} from '../../../components/feedback/Notice';
import {useCorrection} from '../../../hooks/metadata/useCorrection';
import type {DetailsRequest} from '../../../hooks/metadata/useDetailsRequest';
import {usePreference} from '../../../hooks/usePreference';
import type {Title} from '../../../types/library';

interface Props {
  title: Title;
  request: DetailsRequest;
  onCorrectMatch: () => void;
}

/** Says why a title has no record, and what the user can do about it. */
export function MissingDetails({
  title,
  request,
  onCorrectMatch,
}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const [isEnrichEnabled] = usePreference('enrichEnabled');
  const [correction] = useCorrection(title.contentKey);
  const pendingReason = isEnrichEnabled ? 'pending' : 'disabled';
  const notFoundReason =
    correction?.type === 'removed' ? 'removed' : 'notFound';
  const isPending = title.metaStatus === 'pending';
  const reason = isPending ? pendingReason : notFoundReason;
  return (
    <>
      <Notice
        status="info"
        title={t(`metadata.${reason}Title`)}
        message={t(`metadata.${reason}Message`)}
      />
      {reason === 'pending' && (
        <Button
          variant="secondary"
          icon="auto-fix"
          label={t('metadata.getDetails')}
          isBusy={request.isRequesting}
          onPress={request.requestDetails}
        />
      )}
      <Button
        variant={isPending ? 'text' : 'secondary'}
        label={t('correction.heading')}
        onPress={onCorrectMatch}
      />
    </>
  );
}
