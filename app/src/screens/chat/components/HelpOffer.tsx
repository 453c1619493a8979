import type { Language } from '@astrology/contract/primitives';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/ui/Callout';
import { HelpAnswer } from './HelpAnswer';

/** For a message that may be a crisis: the reading goes ahead, and help is held out beside it. */
export function HelpOffer({ text, language }: { text: string; language: Language }): ReactElement {
  const { t } = useTranslation('chat', { lng: language });
  const [isTaken, setTaken] = useState(false);
  if (isTaken) return <HelpAnswer text={text} />;
  return (
    <Callout
      icon="life-buoy"
      text={t('help.offer')}
      action={{ label: t('help.show'), onPress: () => setTaken(true) }}
    />
  );
}
