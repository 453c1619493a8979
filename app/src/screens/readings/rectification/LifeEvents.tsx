import type { Person } from '@astrology/contract/person';
import { EVENT_COUNT, type LifeEvent } from '@astrology/contract/rectification';
import { LIFE_EVENT_TYPES, type DatedEvent } from '@astrology/engine/rectification';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DropdownField } from '../../../components/form/DropdownField';
import { TextField } from '../../../components/form/TextField';
import { Section } from '../../../components/layouts/Section';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Card } from '../../../components/ui/Card';
import { IconAction } from '../../../components/ui/IconAction';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppStores } from '../../../store/AppStoresProvider';
import { rectificationsOf } from '../../../store/readings/RectificationStore';
import { useAccountStore } from '../../../store/useAccount';
import { eventName, eventSchemaFor, type EventForm } from './eventForm';

export function LifeEvents({ person, events }: { person: Person; events: LifeEvent[] }): ReactElement {
  const { t } = useTranslation(['readings', 'common']);
  const { notices } = useAppStores();
  const store = useAccountStore(rectificationsOf);
  const form = useForm<EventForm, unknown, DatedEvent>({
    defaultValues: { year: '', type: 'marriage' },
    resolver: zodResolver(eventSchemaFor(person, events)),
  });
  const add = form.handleSubmit(async (event) => {
    await store.addEvent(person, event);
    form.reset({ year: '', type: event.type });
  });
  const types = LIFE_EVENT_TYPES.map((value) => ({ value, label: t(`hour.types.${value}`) }));
  return (
    <Section title={t('hour.events')}>
      {events.length > 0 && (
        <Card flush>
          {events.map((event) => (
            <ListRow
              key={event.id}
              title={eventName(event)}
              trailing={
                <IconAction
                  icon="x"
                  tone="muted"
                  label={t('common:remove', { name: eventName(event) })}
                  onPress={() => notices.watch(store.removeEvent(event.id))}
                />
              }
            />
          ))}
        </Card>
      )}
      {events.length < EVENT_COUNT.most && (
        <Card>
          <DropdownField control={form.control} name="type" label={t('hour.type')} options={types} />
          <TextField control={form.control} name="year" label={t('hour.year')} inputMode="numeric" />
          <ActionButton kind="soft" icon="plus" label={t('hour.add')} onPress={() => notices.watch(add())} />
        </Card>
      )}
    </Section>
  );
}
