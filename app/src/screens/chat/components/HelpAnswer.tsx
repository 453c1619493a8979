import { CRISIS_HELP } from '@astrology/guide/safety';
import { hasHan } from '@astrology/guide/text';
import type { ReactElement } from 'react';
import { Bubble } from '../../../components/chat/Bubble';
import { CrisisHelp } from '../../../components/chat/CrisisHelp';
import { AppText } from '../../../components/ui/AppText';

/** Help in place of a reading, in the language of the given text. */
export function HelpAnswer({ text }: { text: string }): ReactElement {
  const language = hasHan(text) ? 'zh' : 'en';
  return (
    <Bubble from="guide" role="alert">
      <AppText role="heading" size="title">
        {CRISIS_HELP[language].title}
      </AppText>
      <CrisisHelp language={language} />
    </Bubble>
  );
}
