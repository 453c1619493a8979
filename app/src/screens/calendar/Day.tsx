import { almanacDay } from '@astrology/engine/almanac';
import { addDays, epochDayOf } from '@astrology/engine/civil';
import { isInCalendar } from '@astrology/engine/dates';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { ActionButton } from '../../components/ui/ActionButton';
import { IconAction } from '../../components/ui/IconAction';
import { formatDate } from '../../helpers/dates';
import { useLanguage } from '../../helpers/i18n';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { archiveOf } from '../../store/ArchiveStore';
import { currentPlaceOf } from '../../store/CurrentPlaceStore';
import { useOptionalAccountStore } from '../../store/useAccount';
import { AlmanacFacts } from './components/AlmanacFacts';
import { DayCard } from './components/DayCard';
import { HourTable } from './components/HourTable';
import { PurposeVerdicts } from './components/PurposeVerdicts';
import { TermMoment } from './components/TermMoment';
import { occasionsOn } from './occasions';

export const Day = observer(function Day() {
  const { date } = useRouteParams<'Day'>();
  const navigation = useAppNavigation();
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const people = useOptionalAccountStore(archiveOf)?.people ?? [];
  const place = useOptionalAccountStore(currentPlaceOf)?.place ?? null;
  const day = almanacDay(epochDayOf(date));
  const stepBy = (days: number): ReactElement => (
    <IconAction
      key={days}
      icon={days > 0 ? 'chevron-right' : 'chevron-left'}
      label={t(days > 0 ? 'day.next' : 'day.previous')}
      disabled={!isInCalendar(addDays(date, days))}
      onPress={() => navigation.setParams({ date: addDays(date, days) })}
    />
  );
  return (
    <Screen title={formatDate(date, language)} actions={[-1, 1].map(stepBy)}>
      <DayCard day={day} occasions={occasionsOn(day, people, language)} />
      {day.term && <TermMoment date={date} />}
      <PurposeVerdicts day={day} />
      <ActionButton
        kind="soft"
        label={t('day.findFrom')}
        onPress={() => navigation.navigate('DateSelection', { from: date })}
      />
      <AlmanacFacts day={day} people={people} />
      <HourTable day={day} place={place} />
    </Screen>
  );
});
