import { TITLE_LENGTH, type Conversation } from '@astrology/contract/conversation';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/layouts/Sheet';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { useAppStores } from '../../../store/AppStoresProvider';
import { conversationsOf } from '../../../store/chat/ConversationsStore';
import { useAccountStore } from '../../../store/useAccount';

export type MenuStep = 'choose' | 'rename' | 'delete';

interface ConversationMenuProps {
  conversation: Conversation;
  firstStep?: MenuStep;
  onClose: () => void;
  onDeleted?: () => void;
}

function TitleForm({ title, onSave }: { title: string; onSave: (title: string) => void }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { control, handleSubmit } = useForm({
    defaultValues: { title },
    resolver: zodResolver(z.object({ title: z.string().trim().min(1, t('menu.titleMissing')) })),
  });
  const save = (): void => void handleSubmit((form) => onSave(form.title))();
  return (
    <>
      <TextField
        autoFocus
        control={control}
        name="title"
        label={t('menu.title')}
        maxLength={TITLE_LENGTH}
        onSubmitEditing={save}
      />
      <ActionButton label={t('common:save')} onPress={save} />
    </>
  );
}

/** One sheet for all three steps, since iOS cannot present a modal while another is closing. */
export function ConversationMenu({
  conversation,
  firstStep = 'choose',
  onClose,
  onDeleted = onClose,
}: ConversationMenuProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { notices } = useAppStores();
  const conversations = useAccountStore(conversationsOf);
  const [step, setStep] = useState(firstStep);

  return (
    <Sheet title={t(`menu.steps.${step}`)} onClose={onClose}>
      {step === 'choose' && (
        <>
          <AppText tone="muted">{conversation.title}</AppText>
          <ActionButton
            kind="soft"
            icon="edit-2"
            label={t('menu.steps.rename')}
            onPress={() => setStep('rename')}
          />
          <ActionButton
            kind="danger"
            icon="trash-2"
            label={t('common:delete')}
            onPress={() => setStep('delete')}
          />
        </>
      )}
      {step === 'rename' && (
        <TitleForm
          title={conversation.title}
          onSave={(title) => notices.watch(conversations.rename(conversation, title).then(onClose))}
        />
      )}
      {step === 'delete' && (
        <>
          <AppText tone="muted">{t('menu.deleteBody', { title: conversation.title })}</AppText>
          <ActionButton
            kind="danger"
            label={t('menu.confirmDelete')}
            onPress={() => notices.watch(conversations.remove(conversation.id).then(onDeleted))}
          />
          <ActionButton kind="soft" label={t('common:cancel')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
