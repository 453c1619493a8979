import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import type { ChatOpening } from '@astrology/contract/conversation';
import { newId } from '../../helpers/newId';
import { useRouteParams } from '../../navigation/routes';
import { conversationsOf } from '../../store/chat/ConversationsStore';
import { useAccountStore } from '../../store/useAccount';
import { ConversationView } from './Conversation.view';
import { useComposer } from './useComposer';

const OpenConversation = observer(function OpenConversation({
  id,
  opening,
}: {
  id: string;
  opening?: ChatOpening;
}) {
  const thread = useAccountStore(conversationsOf).thread(id);
  return <ConversationView thread={thread} composer={useComposer(thread, opening)} />;
});

export function Conversation(): ReactElement {
  const [freshId] = useState(newId);
  const { conversationId = freshId, opening } = useRouteParams<'Conversation'>();
  return <OpenConversation key={conversationId} id={conversationId} opening={opening} />;
}
