import { resolveMentions } from '@astrology/guide/mentions';
import { compilePhrases } from '@astrology/guide/phrases';
import { understandTurn } from '@astrology/guide/understanding';
import { useEffect } from 'react';
import { GuideText } from '../../components/chat/GuideText';
import { localToday } from '../../helpers/dates';
import { useLanguage } from '../../helpers/i18n';

const START_AFTER_MS = 300;
const SAMPLES = { en: 'how is next year for my mother', zh: '我妈明年怎么样' };

/** Naming an import loads its module. A tap can be answered between any two steps. */
function* stepsOfFirstMessage(text: string): Generator {
  yield GuideText;
  yield resolveMentions(text, []);
  yield understandTurn;
  yield* compilePhrases(text);
  yield understandTurn({ text, today: localToday(), people: [], previous: null });
}

/** Does the one-off work of the first message while the user is still looking at Home. */
export function useChatWarmUp(): void {
  const language = useLanguage();
  useEffect(() => {
    const steps = stepsOfFirstMessage(SAMPLES[language]);
    const takeStep = (): void => {
      if (!steps.next().done) timer = setTimeout(takeStep);
    };
    let timer = setTimeout(takeStep, START_AFTER_MS);
    return () => clearTimeout(timer);
  }, [language]);
}
