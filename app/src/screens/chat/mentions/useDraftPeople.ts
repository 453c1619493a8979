import type { Person } from '@astrology/contract/person';
import type { PersonOffer, WhichQuestion } from '@astrology/guide/mentions';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { newId } from '../../../helpers/newId';
import { useAppNavigation } from '../../../navigation/routes';
import { archiveOf } from '../../../store/ArchiveStore';
import { useAccount } from '../../../store/useAccount';
import { ConversationChoices } from './ConversationChoices';
import { DraftPeopleStore, type DraftReading } from './DraftPeopleStore';
import { useAtSign } from './useAtSign';

interface Composer {
  conversationId: string;
  draft: string;
  setDraft: (draft: string) => void;
  previous?: readonly string[];
}

type Send = (personIds: string[]) => void;

/** What the sheet is asking, and the message that waits on the answer. */
export type OpenPoint = ({ question: WhichQuestion } | { offer: PersonOffer }) & {
  waiting?: { send: Send; text: string };
};

export interface DraftPeopleControls {
  /** Call it inside an observer. */
  read: () => DraftReading;
  openPoint: OpenPoint | null;
  isPicking: boolean;
  openPicker: () => void;
  pick: (person: Person) => void;
  pin: (personId: string) => void;
  remove: (personId: string) => void;
  ask: (question: WhichQuestion) => void;
  answer: (question: WhichQuestion, personIds: string[]) => void;
  add: (offer?: PersonOffer) => void;
  skip: (offer: PersonOffer) => void;
  close: () => void;
  /** Calls `send` once nothing about the text's people is left open, and never if the user backs out. */
  settle: (send: Send, text?: string) => void;
}

function useDraftPeopleStore(conversationId: string): DraftPeopleStore {
  const account = useAccount();
  const store = useMemo(
    () => new DraftPeopleStore(archiveOf(account), new ConversationChoices(account.cache, conversationId)),
    [account, conversationId],
  );
  useEffect(() => {
    void store.choices.load((id) => account.records.conversations.get(id) !== undefined);
  }, [account, store]);
  return store;
}

export function useDraftPeople({
  conversationId,
  draft,
  setDraft,
  previous = [],
}: Composer): DraftPeopleControls {
  const navigation = useAppNavigation();
  const store = useDraftPeopleStore(conversationId);
  const atSign = useAtSign(draft);
  const [isPickerOpen, setPickerOpen] = useState(false);
  const [openPoint, setOpenPoint] = useState<OpenPoint | null>(null);

  function close(): void {
    setOpenPoint(null);
    setPickerOpen(false);
    atSign.dismiss();
  }

  function settle(send: Send, text = draft): void {
    const { attached, questions, offers } = store.read({ text, previous });
    const waiting = { send, text };
    if (questions[0]) return setOpenPoint({ question: questions[0], waiting });
    if (offers[0]) return setOpenPoint({ offer: offers[0], waiting });
    store.startNextDraft();
    send(attached.map(({ id }) => id));
  }

  function carryOn(): void {
    close();
    if (openPoint?.waiting) settle(openPoint.waiting.send, openPoint.waiting.text);
  }

  return {
    read: () => store.read({ text: draft, previous }),
    openPoint,
    isPicking: isPickerOpen || atSign.complete !== null,
    openPicker: () => setPickerOpen(true),
    pick({ id, name }) {
      const text = atSign.complete?.(name);
      if (text === undefined) return store.pin(id);
      setDraft(text);
      store.name(id, { text, previous });
    },
    pin: useCallback((personId) => store.pin(personId), [store]),
    remove: (personId) => store.remove(personId, { text: draft, previous }),
    ask: (question) => setOpenPoint({ question }),
    answer(question, personIds) {
      store.answer(question, personIds);
      carryOn();
    },
    add(offer) {
      const personId = newId();
      store.expect(personId, offer);
      close();
      navigation.navigate('PersonEditor', { personId, prefill: offer?.prefill });
    },
    skip({ key }) {
      store.choices.decline(key);
      carryOn();
    },
    close,
    settle,
  };
}
