import type { Conversation } from '@astrology/contract/conversation';
import type { ReactElement } from 'react';
import { ConversationRow } from '../../../components/chat/ConversationRow';
import { Card } from '../../../components/ui/Card';
import { useAppNavigation } from '../../../navigation/routes';

/** A few conversations, shown on another area's screen. */
export function ConversationCard({
  conversations,
}: {
  conversations: readonly Conversation[];
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card flush>
      {conversations.map((conversation) => (
        <ConversationRow
          key={conversation.id}
          conversation={conversation}
          onPress={() => navigation.push('Conversation', { conversationId: conversation.id })}
        />
      ))}
    </Card>
  );
}
