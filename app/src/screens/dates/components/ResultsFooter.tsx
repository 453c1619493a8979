import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layouts/Row';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Pill } from '../../../components/ui/Pill';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';
import type { DateResultsState } from '../useDateResults';
import { CompareSheet } from './CompareSheet';

export const ResultsFooter = observer(function ResultsFooter({ search, isSaved, save }: DateResultsState) {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const [isComparing, setComparing] = useState(false);
  return (
    <>
      {search.shortlist.length > 0 && (
        <Row wraps>
          {search.shortlist.map((date) => {
            const remove = (): void => search.toggleShortlisted(date);
            return (
              <Pill
                key={date}
                label={formatDate(date, language, 'dayAndMonth')}
                onPress={remove}
                onRemove={remove}
              />
            );
          })}
        </Row>
      )}
      <Row>
        {search.shortlist.length > 1 && (
          <ActionButton
            kind="soft"
            label={t('results.compare')}
            onPress={() => setComparing(true)}
            style={styles.button}
          />
        )}
        <ActionButton
          label={t(isSaved ? 'results.saved' : 'results.save')}
          disabled={isSaved}
          onPress={save}
          style={styles.button}
        />
      </Row>
      {isComparing && <CompareSheet search={search} onClose={() => setComparing(false)} />}
    </>
  );
});

const styles = StyleSheet.create({ button: { flex: 1 } });
