import { setImmediate } from 'node:timers/promises';
import type { ChatRequest } from '@astrology/contract/chat';
import { CRISIS_HELP, REFERRAL_LINES } from '@astrology/guide/safety';
import type { FastifyBaseLogger } from 'fastify';
import type { LanguageModel } from '../model/languageModel';
import { checked } from './claimCheck';
import { draftReply } from './draft';
import type { Past, WrittenAnswer } from './exchange';
import { promptFor } from './prompt';
import { sentencesOf } from './sentences';

interface Writing {
  model: LanguageModel | null;
  log: FastifyBaseLogger;
  signal: AbortSignal;
  onText: (text: string) => void;
}

/** Plans, words and checks the answer, and hands on each sentence as it passes. Throws if it breaks midway. */
export async function writeAnswer(
  request: ChatRequest,
  past: Past,
  writing: Writing,
): Promise<WrittenAnswer> {
  const { model, log, signal, onText } = writing;
  const { referral, language } = request.turn;
  let text = '';
  const say = async (pieces: AsyncIterable<string> | string[]): Promise<void> => {
    for await (const piece of pieces) {
      if (signal.aborted) return;
      if (!(text ? piece : piece.trim())) continue;
      text += piece;
      onText(piece);
      // Other waiting questions get their first sentence before the rest of this one is checked and stored.
      if (text === piece) await setImmediate();
    }
  };

  if (referral === 'crisis') {
    await say([CRISIS_HELP[language].body]);
    return { text, details: null, model: null, wasStopped: false };
  }

  const draft = draftReply(request, past);
  const writtenBy = (name: string | null): WrittenAnswer => ({
    text,
    details: signal.aborted ? { followUps: draft.details.followUps } : draft.details,
    model: name,
    wasStopped: signal.aborted,
  });

  // A question that needs a referral never reaches the model, so nothing can talk it into a verdict.
  if (model && !referral) {
    try {
      await say(
        checked(sentencesOf(model.stream(promptFor(request, past, draft), signal)), request, draft, log),
      );
    } catch (err) {
      if (signal.aborted) return writtenBy(model.name);
      if (text) throw err;
      log.warn({ err }, 'The language model gave no answer, so the built-in writer does');
    }
    if (text) return writtenBy(model.name);
  }

  // A specialist speaks of days, casts and books that the check knows nothing about.
  const sentences = sentencesOf([draft.text]);
  await say(draft.plan ? checked(sentences, request, draft, log) : sentences);
  if (referral) await say([`\n\n${REFERRAL_LINES[referral][language]}`]);
  return writtenBy(null);
}
