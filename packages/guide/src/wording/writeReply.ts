import type { Bilingual } from '@astrology/contract/primitives';
import type { Reply } from '@astrology/contract/reply';
import type { Claim, ReplyPlan } from '../plan/types';
import { escapeMarkdown } from './markdown';

/** The built-in writer: the answer, then where the chart shows it, then what to do with it. */
export function writeReply({
  language,
  verdict,
  claims,
  advice,
  classic,
  question,
  details,
}: ReplyPlan): Reply {
  const paragraph = (...sentences: (Bilingual | null)[]): string =>
    escapeMarkdown(sentences.flatMap((each) => each?.[language] ?? []).join(language === 'en' ? ' ' : ''));
  const ofKind = (...kinds: Claim['kind'][]): Bilingual[] =>
    claims.filter(({ kind }) => kinds.includes(kind)).map(({ text }) => text);

  const list = ofKind('item')
    .map((item) => `- ${paragraph(item)}`)
    .join('\n');
  const blocks = [
    ...(list
      ? [paragraph(verdict.text), list, paragraph(...ofKind('reading'))]
      : [paragraph(verdict.text, ...ofKind('reading'))]),
    paragraph(...ofKind('reason', 'caveat')),
    ...(classic
      ? [paragraph(...advice), paragraph(classic), paragraph(question)]
      : [paragraph(...advice, question)]),
  ];
  return { text: blocks.filter(Boolean).join('\n\n'), details };
}
