import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AskDateSheet } from '../../components/calendar/AskDateSheet';
import { Screen } from '../../components/layouts/Screen';
import { Section } from '../../components/layouts/Section';
import { ActionButton } from '../../components/ui/ActionButton';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconAction } from '../../components/ui/IconAction';
import { ListRow } from '../../components/ui/ListRow';
import { formatDate } from '../../helpers/dates';
import { useLanguage } from '../../helpers/i18n';
import { MonthCard } from './components/MonthCard';
import { OCCASION_ICONS } from './occasions';
import type { CalendarState } from './useCalendar';

export function CalendarView({ children, ...calendar }: PropsWithChildren<CalendarState>): ReactElement {
  const { today, cells, showMonthOf, openDay, findDate } = calendar;
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const [isJumping, setJumping] = useState(false);
  const actions = (
    <>
      <ActionButton kind="plain" label={t('today')} onPress={() => showMonthOf(today)} />
      <IconAction icon="search" label={t('jump')} onPress={() => setJumping(true)} />
    </>
  );
  return (
    <Screen top title={t('title')} actions={actions}>
      <MonthCard {...calendar} />
      <ActionButton icon="compass" label={t('form.title')} onPress={findDate} />
      {children}
      <Section title={t('thisMonth')}>
        <Card flush>
          {cells.flatMap((day) =>
            day?.occasions.map(({ kind, label }, index) => (
              <ListRow
                key={day.date + index}
                title={label}
                detail={formatDate(day.date, language, 'longDate')}
                leading={<Icon {...OCCASION_ICONS[kind]} />}
                onPress={() => openDay(day.date)}
              />
            )),
          )}
        </Card>
      </Section>
      {isJumping && (
        <AskDateSheet
          title={t('jump')}
          onClose={() => setJumping(false)}
          onPick={(date) => {
            showMonthOf(date);
            openDay(date);
          }}
        />
      )}
    </Screen>
  );
}
