import { noteSchema, type Note } from '@astrology/contract/chart';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/layouts/Sheet';
import { ActionButton } from '../../../components/ui/ActionButton';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';

const formSchema = noteSchema.pick({ body: true });

interface NoteEditorProps {
  note?: Note;
  onSave: (body: string) => Promise<void>;
  onClose: () => void;
}

export function NoteEditor({ note, onSave, onClose }: NoteEditorProps): ReactElement {
  const { t } = useTranslation(['charts', 'common']);
  const [isLeaving, setLeaving] = useState(false);
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty, isSubmitting },
  } = useForm({
    defaultValues: { body: note?.body ?? '' },
    resolver: zodResolver(formSchema, {
      error: ({ code }) => t(code === 'too_big' ? 'notes.tooLong' : 'notes.needsText'),
    }),
  });
  const save = handleSubmit(({ body }) =>
    onSave(body).then(onClose, () => setError('body', { message: t('notes.notSaved') })),
  );
  return (
    <Sheet title={t(note ? 'notes.edit' : 'notes.add')} onClose={isDirty ? () => setLeaving(true) : onClose}>
      <TextField
        multiline
        autoFocus
        control={control}
        name="body"
        label={t('notes.label')}
        style={styles.body}
      />
      <ActionButton label={t('common:save')} busy={isSubmitting} onPress={() => void save()} />
      {isLeaving && (
        <ConfirmDialog
          title={t('common:discard.title')}
          body={t('common:discard.body')}
          confirmLabel={t('common:discard.confirm')}
          onConfirm={onClose}
          onCancel={() => setLeaving(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { height: 180 } });
