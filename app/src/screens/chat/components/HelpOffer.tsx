import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/ui/Callout';
import { HelpAnswer } from './HelpAnswer';

/** For a message that may be a crisis: the reading goes ahead, and help is held out beside it. */
export function HelpOffer({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('chat');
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
