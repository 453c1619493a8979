import type { DatePick } from '@astrology/contract/dates';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layouts/Row';
import { Section } from '../../../components/layouts/Section';
import { Card } from '../../../components/ui/Card';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { IconAction } from '../../../components/ui/IconAction';
import { ListRow } from '../../../components/ui/ListRow';
import { useLanguage } from '../../../helpers/i18n';
import { useAppNavigation } from '../../../navigation/routes';
import { headingOf, spanOf } from '../sharing/report';
import { useAppStores } from '../../../store/AppStoresProvider';
import { archiveOf } from '../../../store/ArchiveStore';
import { useAccount } from '../../../store/useAccount';
import { SyncMark } from '../../sync/SyncMark';

export const SavedPicks = observer(function SavedPicks() {
  const account = useAccount();
  const { notices } = useAppStores();
  const navigation = useAppNavigation();
  const { t } = useTranslation(['calendar', 'common']);
  const language = useLanguage();
  const [doomedId, setDoomedId] = useState<string | null>(null);
  const picks = [...account.records.datePicks.list].sort((a, b) => (a.from < b.from ? 1 : -1));
  if (picks.length === 0) return null;

  const titleOf = ({ purpose, personId, otherPersonIds }: DatePick): string => {
    const people = [personId, ...otherPersonIds].flatMap((id) => archiveOf(account).get(id) ?? []);
    return headingOf({ purpose, people }, language);
  };
  return (
    <Section title={t('saved.title')}>
      <Card flush>
        {picks.map((pick) => (
          <Row key={pick.id}>
            <View style={styles.pick}>
              <ListRow
                title={titleOf(pick)}
                detail={spanOf(pick, language)}
                trailing={false}
                onPress={() => navigation.navigate('DateResults', { pickId: pick.id })}
              />
              <SyncMark collection="datePicks" id={pick.id} />
            </View>
            <IconAction
              icon="trash-2"
              tone="muted"
              label={t('saved.delete')}
              onPress={() => setDoomedId(pick.id)}
            />
          </Row>
        ))}
      </Card>
      {doomedId && (
        <ConfirmDialog
          title={t('saved.delete')}
          body={t('saved.deleteBody')}
          confirmLabel={t('common:delete')}
          onCancel={() => setDoomedId(null)}
          onConfirm={() => {
            setDoomedId(null);
            notices.watch(account.records.datePicks.remove(doomedId));
          }}
        />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({ pick: { flex: 1 } });
