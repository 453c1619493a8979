import type { Focus } from '@astrology/contract/attachment';
import { MESSAGE_LENGTH } from '@astrology/contract/chat';
import type { ChatOpening } from '@astrology/contract/conversation';
import { referralFor } from '@astrology/guide/safety';
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { isFailure } from '../../helpers/http/failure';
import { usePremiumGate } from '../../navigation/guards/usePremiumGate';
import { useAppNavigation } from '../../navigation/routes';
import { hapticTick } from '../../services/device/haptics';
import { useAppStores } from '../../store/AppStoresProvider';
import type { ThreadStore } from '../../store/chat/ThreadStore';
import { NEW_DRAFT, unsentOf, type UnsentQuestion } from '../../store/chat/UnsentStore';
import { useAccount, useAccountStore } from '../../store/useAccount';
import { useRequest } from '../shell/useRequest';
import { useDraftPeople } from './mentions/useDraftPeople';

/** `ask`, `retry` and `edit` keep their identity, so typing does not redraw the thread. */
export interface Composer {
  draft: string;
  setDraft: (text: string) => void;
  focus: Focus | null;
  dropFocus: () => void;
  people: ReturnType<typeof useDraftPeople>;
  isMulti: boolean;
  toggleMulti: () => void;
  hasHelp: boolean;
  showHelp: (isShown: boolean) => void;
  /** Sends the draft's text or a suggestion. The draft is cleared only once its text is on its way. */
  ask: (text: string) => void;
  retry: (question: UnsentQuestion) => void;
  /** Takes an unanswered question back into the draft. */
  edit: (question: UnsentQuestion) => void;
}

export function useComposer(thread: ThreadStore, opening?: ChatOpening): Composer {
  const { plan } = useAccount();
  const { notices } = useAppStores();
  const unsent = useAccountStore(unsentOf);
  const navigation = useAppNavigation();
  const allows = usePremiumGate();
  const request = useRequest();
  const [focus, setFocus] = useState<Focus | null>(null);
  const [isMulti, setMulti] = useState(false);
  const [hasHelp, showHelp] = useState(false);
  const isPreparing = useRef(false);

  const draftKey = thread.conversation || opening?.draft ? thread.id : NEW_DRAFT;
  const draft = unsent.drafts[draftKey] ?? '';
  const setDraft = (text: string): void => unsent.setDraft(draftKey, text);
  const previous = thread.entries[0]?.question.personIds;
  const people = useDraftPeople({ conversationId: thread.id, draft, setDraft, previous });

  const open = useLatestCallback((given: ChatOpening) => {
    if (given.draft) setDraft(given.draft);
    given.personIds?.forEach((id) => people.pin(id));
    setFocus(given.focus ?? null);
  });
  useEffect(() => opening && open(opening), [open, opening]);

  const hasQuota = (): boolean => plan.messagesLeft !== 0 || allows('unlimitedChat');
  const clear = (sent: string): void => {
    if (sent === unsent.drafts[draftKey]?.trim()) setDraft('');
    setFocus(null);
    setMulti(false);
  };

  const deliver = (question: UnsentQuestion): void =>
    request.run(async () => {
      const setback = await thread.ask(question);
      if (isFailure(setback, 'premium')) throw setback;
    });

  async function send(question: UnsentQuestion): Promise<void> {
    isPreparing.current = true;
    const feature = await thread.featureFor(question).finally(() => (isPreparing.current = false));
    if (feature && !allows(feature)) return question.personIds.forEach((id) => people.pin(id));
    hapticTick();
    clear(question.text);
    deliver(question);
  }

  function crossCheck(question: string, [personId]: string[]): void {
    clear(question);
    navigation.navigate('MultiReading', { question, personId, conversationId: thread.conversation?.id });
  }

  const ask = useLatestCallback((typed: string) => {
    const text = typed.trim();
    if (!text || thread.attempt || isPreparing.current) return;
    const isCrisis = referralFor(text) === 'crisis';
    if (text.length > MESSAGE_LENGTH) showHelp(isCrisis);
    else if (isCrisis) notices.watch(send(thread.compose({ text, personIds: [], focus: null })));
    else if (isMulti) people.settle((personIds) => crossCheck(text, personIds), text);
    else if (hasQuota())
      people.settle((personIds) => notices.watch(send(thread.compose({ text, personIds, focus }))), text);
  });

  const retry = useLatestCallback((question: UnsentQuestion) => void (hasQuota() && deliver(question)));

  const edit = useLatestCallback((question: UnsentQuestion) => {
    open({
      draft: `${question.text}\n${draft}`.trim(),
      personIds: question.personIds,
      focus: question.focus ?? undefined,
    });
    notices.watch(unsent.remove(question.id));
  });

  const dropFocus = (): void => setFocus(null);
  const toggleMulti = (): void => setMulti(!isMulti && allows('multiSystem'));
  return {
    draft,
    setDraft,
    focus,
    dropFocus,
    people,
    isMulti,
    toggleMulti,
    hasHelp,
    showHelp,
    ask,
    retry,
    edit,
  };
}
