import type { Note } from '@astrology/contract/chart';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layouts/Row';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconAction } from '../../../components/ui/IconAction';
import { SPACE } from '../../../constants/theme';
import { formatRecency } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';
import { useAppStores } from '../../../store/AppStoresProvider';
import { chartsOf } from '../../../store/ChartStore';
import { useAccountStore } from '../../../store/useAccount';
import { SyncMark } from '../../sync/SyncMark';
import { NoteEditor } from './NoteEditor';

export const NotesPane = observer(function NotesPane({ chartId }: { chartId: string }) {
  const { t } = useTranslation(['charts', 'common']);
  const language = useLanguage();
  const { notices } = useAppStores();
  const charts = useAccountStore(chartsOf);
  const [editor, setEditor] = useState<{ note?: Note } | null>(null);
  const [doomedId, setDoomedId] = useState<string | null>(null);
  const notes = charts.notesOn(chartId);
  const remove = (id: string): void => {
    setDoomedId(null);
    notices.watch(charts.removeNote(id));
  };
  return (
    <>
      <ActionButton kind="soft" icon="plus" label={t('notes.add')} onPress={() => setEditor({})} />
      {notes?.length === 0 && (
        <EmptyState icon="edit-3" title={t('notes.emptyTitle')} body={t('notes.emptyBody')} />
      )}
      {notes?.map((note) => (
        <Card key={note.id} style={styles.note}>
          <AppText selectable>{note.body}</AppText>
          <Row>
            <AppText size="caption" tone="muted" style={styles.date}>
              {formatRecency(note.updatedAt, language)}
            </AppText>
            <IconAction
              icon="edit-2"
              tone="muted"
              label={t('notes.edit')}
              onPress={() => setEditor({ note })}
            />
            <IconAction
              icon="trash-2"
              tone="muted"
              label={t('notes.delete')}
              onPress={() => setDoomedId(note.id)}
            />
          </Row>
          <SyncMark collection="notes" id={note.id} />
        </Card>
      ))}
      {editor && (
        <NoteEditor
          note={editor.note}
          onSave={(body) => charts.saveNote(chartId, body, editor.note)}
          onClose={() => setEditor(null)}
        />
      )}
      {doomedId && (
        <ConfirmDialog
          title={t('notes.deleteTitle')}
          body={t('notes.deleteBody')}
          confirmLabel={t('common:delete')}
          onConfirm={() => remove(doomedId)}
          onCancel={() => setDoomedId(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ note: { gap: 0, paddingBottom: SPACE.xs }, date: { flex: 1 } });
