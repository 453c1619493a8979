import type { ChatRequest } from '@astrology/contract/chat';
import { TITLE_LENGTH } from '@astrology/contract/conversation';
import type { Bilingual } from '@astrology/contract/primitives';
import { clipped } from './excerpts';
import { FACET_TITLES } from './facetTitles';

const OWN_WORDS_LENGTH = 60;
const SUPPORT: Bilingual = { en: 'Finding support', zh: '寻求支持' };
const LIST_MARK: Bilingual = { en: ', ', zh: '、' };

export function titleInOwnWords(text: string): string {
  const words = clipped(text, OWN_WORDS_LENGTH);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Names a conversation by what a question is about, as in "Getting along · Mei". Null if it is about nothing yet. */
export function titleFor({
  text,
  turn,
  people,
  focus,
}: Pick<ChatRequest, 'text' | 'turn' | 'people' | 'focus'>): string | null {
  const { topic, facet, language, referral, subjects, periods } = turn;
  if (referral === 'crisis') return SUPPORT[language];
  if (focus || referral) return titleInOwnWords(text);
  if (topic === 'smalltalk' || topic === 'unclear') return null;

  const heading = FACET_TITLES[facet];
  const saysMore = turn.trait ?? turn.trouble ?? (topic === 'timing' ? turn.area : null);
  if (!heading || saysMore) return titleInOwnWords(text);

  const names = people
    .filter(({ id, relationship }) => subjects.includes(id) && relationship !== 'self')
    .map(({ name }) => name);
  const years = [...new Set(periods.flatMap((period) => ('year' in period ? period.year : [])))];
  const parts = [heading[language], names.join(LIST_MARK[language]), years.join(LIST_MARK[language])];
  return clipped(parts.filter(Boolean).join(' · '), TITLE_LENGTH);
}
