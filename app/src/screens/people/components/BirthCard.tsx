import type { Person } from '@astrology/contract/person';
import { lunarDateOf } from '@astrology/engine/calendar';
import { epochDayOf } from '@astrology/engine/civil';
import { lunarDateName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { PersonRow } from '../../../components/people/PersonRow';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';

export function BirthCard({ person, self }: { person: Person; self: Person | undefined }): ReactElement {
  const { t } = useTranslation('people');
  const language = useLanguage();
  const { birthDate, birthTime, timeSource, aliases, placeName } = person;
  return (
    <Card flush>
      <PersonRow person={person} self={self} />
      <Divider />
      <ListRow
        leading={<Icon name="calendar" tone="muted" />}
        title={`${formatDate(birthDate, language)} · ${t(`person.time.${timeSource}`, { time: birthTime })}`}
        detail={t('form.asLunar', { date: lunarDateName(lunarDateOf(epochDayOf(birthDate)))[language] })}
      />
      <ListRow leading={<Icon name="map-pin" tone="muted" />} title={placeName} />
      {aliases.length > 0 && (
        <ListRow
          leading={<Icon name="tag" tone="muted" />}
          title={t('person.alsoCalled', { names: aliases.join(' · ') })}
        />
      )}
    </Card>
  );
}
