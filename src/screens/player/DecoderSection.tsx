import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {OptionRow} from '../../components/controls/OptionRow';
import {Section} from '../../components/layout/Section';
import {useDependencies} from '../../hooks/appContexts';
import type {PlaybackSession} from '../../services/playback/createPlaybackSession';
import {canUseSystemDecoder} from '../../services/playback/decoderChoice';
import type {Decoder} from '../../types/playback';

interface Props {
  session: PlaybackSession;
  onSelected: () => void;
}

/** The manual switch for missing sound or picture, which can raise no error. */
export function DecoderSection({session, onSelected}: Props): ReactElement {
  const {t} = useTranslation('player');
  const {platform} = useDependencies().playback;
  const {entry, decoder: currentDecoder} = useStore(session.store);
  const hasChoice = canUseSystemDecoder(entry, platform);
  const decoders: Decoder[] = hasChoice ? ['system', 'vlc'] : ['vlc'];

  function selectDecoder(decoder: Decoder): void {
    if (decoder !== currentDecoder) {
      session.selectDecoder(decoder);
    }
    onSelected();
  }

  return (
    <Section
      title={t('decoder.title')}
      footnote={t(hasChoice ? 'decoder.hint' : 'decoder.vlcOnly')}>
      {decoders.map(decoder => (
        <OptionRow
          key={decoder}
          label={t(`decoder.${decoder}.name`)}
          description={t(`decoder.${decoder}.description`)}
          isSelected={decoder === currentDecoder}
          onPress={() => selectDecoder(decoder)}
        />
      ))}
    </Section>
  );
}
