import type { Person } from '@astrology/contract/person';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Row } from '../../../components/layouts/Row';
import { PeopleSheet } from '../../../components/people/PeopleSheet';
import { Pill } from '../../../components/ui/Pill';
import { hasRoom, suggestedPeople } from '../dateForm';
import type { DateSelectionState } from '../useDateSelection';

export function OtherPeople({ values, people, setOthers, addPerson }: DateSelectionState): ReactElement {
  const { t } = useTranslation('calendar');
  const [isChoosing, setChoosing] = useState(false);
  const ids = values.otherPersonIds;
  const add = ({ id }: Person): void => setOthers([...ids, id]);
  const remover = (id: string) => () => setOthers(ids.filter((other) => other !== id));
  return (
    <FieldFrame label={t('form.others')} hint={t('form.othersHint')}>
      <Row wraps>
        {people
          .filter(({ id }) => ids.includes(id))
          .map(({ id, name }) => (
            <Pill key={id} selected label={name} onPress={remover(id)} onRemove={remover(id)} />
          ))}
        {hasRoom(values) && (
          <>
            {suggestedPeople(values, people).map((person) => (
              <Pill
                key={person.id}
                icon="plus"
                label={t('form.add', { name: person.name })}
                onPress={() => add(person)}
              />
            ))}
            <Pill icon="users" label={t('form.addOther')} onPress={() => setChoosing(true)} />
          </>
        )}
      </Row>
      {isChoosing && (
        <PeopleSheet
          title={t('form.others')}
          people={people}
          without={[values.personId, ...ids]}
          onPick={add}
          onAdd={addPerson}
          onClose={() => setChoosing(false)}
        />
      )}
    </FieldFrame>
  );
}
