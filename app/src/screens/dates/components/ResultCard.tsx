import type { JudgedDay } from '@astrology/engine/dates';
import { hoursText, mainReasons } from '@astrology/guide/dates';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReasonRow } from '../../../components/calendar/ReasonList';
import { Row } from '../../../components/layouts/Row';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';
import { reasonsFor } from '../sharing/report';
import { LunarLine } from '../../calendar/components/VerdictSheet';
import type { DateResultsState } from '../useDateResults';
import { ShortlistPill } from './ShortlistPill';

type ResultCardProps = DateResultsState & { day: JudgedDay; onOpen: () => void };

export const ResultCard = observer(function ResultCard({ search, day, cite, onOpen }: ResultCardProps) {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const title = formatDate(day.date, language, 'longDate');
  const hours = hoursText(search.hoursOf(day), language);
  return (
    <Card role="group" aria-label={title}>
      <Row>
        <View style={styles.fill}>
          <AppText role="heading" size="heading">
            {title}
          </AppText>
          <LunarLine day={day} />
        </View>
        <AppText size="display" tone="good">
          {day.score}
        </AppText>
      </Row>
      {mainReasons(reasonsFor(search, day, language)).map((reason) => (
        <ReasonRow key={reason.text} reason={reason} onCite={cite} />
      ))}
      {hours !== '' && (
        <Row>
          <Icon name="clock" tone="muted" size={18} />
          <AppText size="small" style={styles.fill}>
            {t('results.line', { label: t('results.bestHours'), value: hours })}
          </AppText>
        </Row>
      )}
      <Row wraps style={styles.actions}>
        <ShortlistPill search={search} date={day.date} />
        <ActionButton kind="plain" label={t('results.allReasons')} onPress={onOpen} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 }, actions: { justifyContent: 'space-between' } });
