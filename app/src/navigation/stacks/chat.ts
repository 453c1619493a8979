import { Conversation } from '../../screens/chat/Conversation';
import { Conversations } from '../../screens/chat/Conversations';
import { GuideMemory } from '../../screens/chat/GuideMemory';
import { requireAccount } from '../guards/requireAccount';
import type { ScreenTable } from '../routes';

export const CHAT_STACK: ScreenTable = { Conversations: requireAccount(Conversations) };

export const CHAT_SCREENS: ScreenTable = {
  Conversation: requireAccount(Conversation),
  Memory: requireAccount(GuideMemory),
};
