import type { DateQuery } from '@astrology/contract/dates';
import type { Citation } from '@astrology/contract/library';
import { addDays, type CivilDate } from '@astrology/engine/civil';
import { isInCalendar } from '@astrology/engine/dates';
import { usualRange } from '@astrology/guide/dates';
import { compareStructural } from 'mobx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/ui/ActionButton';
import { useLanguage } from '../../helpers/i18n';
import { newId } from '../../helpers/newId';
import { useAppNavigation } from '../../navigation/routes';
import { calendarFileOf } from './sharing/calendarFile';
import { pickOf, reportText } from './sharing/report';
import { shareFile, shareText } from '../../services/device/share';
import { useAppStores } from '../../store/AppStoresProvider';
import { archiveOf } from '../../store/ArchiveStore';
import { DateSearch } from '../../store/DateSearch';
import { useAccount } from '../../store/useAccount';

export interface DateResultsState {
  search: DateSearch;
  isSaved: boolean;
  /** The saved scores no longer follow from the people's births. */
  isStale: boolean;
  /** Absent at the end of the calendar. */
  lookFurther?: Action;
  save: () => void;
  share: () => void;
  exportFile: () => void;
  cite: (citation: Citation) => void;
  openInCalendar: (date: CivilDate) => void;
}

const choicesIn = ({ filter, shortlist, place }: DateQuery): unknown[] => [filter, shortlist, place];

export function useDateResults(query: DateQuery, pickId?: string): DateResultsState {
  const account = useAccount();
  const { notices } = useAppStores();
  const navigation = useAppNavigation();
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const [search] = useState(() => new DateSearch(query, archiveOf(account)));
  const [id] = useState(() => pickId ?? newId());
  const saved = account.records.datePicks.get(id);
  const isStale = saved?.results.some(({ date, score }) => search.judge(date).score !== score) ?? false;
  const nextDay = addDays(query.to, 1);

  const save = async (): Promise<void> => {
    await account.records.datePicks.save(pickOf(search, id, language));
    notices.show(t('results.savedNotice'));
  };
  const share = async (): Promise<void> => {
    if ((await shareText(reportText(search, language))) === 'copied') notices.show(t('results.copied'));
  };
  const exportFile = async (): Promise<void> => {
    const text = calendarFileOf(search, language);
    await shareFile({ name: `${query.purpose}-${query.from}.ics`, mimeType: 'text/calendar', text });
  };
  const lookFurther = (): void =>
    navigation.push('DateResults', {
      query: { ...search.query, ...usualRange(nextDay, account.plan.plan), shortlist: [] },
    });

  return {
    search,
    isStale,
    isSaved: saved !== undefined && !isStale && compareStructural(choicesIn(saved), choicesIn(search.query)),
    lookFurther: isInCalendar(nextDay) ? { label: t('results.further'), onPress: lookFurther } : undefined,
    save: () => notices.watch(save()),
    share: () => notices.watch(share()),
    exportFile: () => notices.watch(exportFile()),
    cite: (citation) => navigation.navigate('Reader', citation),
    openInCalendar: (date) => navigation.navigate('Day', { date }),
  };
}
