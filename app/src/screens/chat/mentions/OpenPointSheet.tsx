import type { Person } from '@astrology/contract/person';
import type { PersonOffer, WhichQuestion } from '@astrology/guide/mentions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/layouts/Sheet';
import { PersonRow } from '../../../components/people/PersonRow';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { selfAmong } from '../../../helpers/people';
import type { DraftPeopleControls, OpenPoint } from './useDraftPeople';

interface SheetContext {
  archive: readonly Person[];
  controls: DraftPeopleControls;
}

function WhichPerson({
  question,
  archive,
  controls,
}: SheetContext & { question: WhichQuestion }): ReactElement {
  const { t } = useTranslation('mentions');
  const self = selfAmong(archive);
  const candidates = archive.filter(({ id }) => question.candidates.includes(id));
  const choose = (people: readonly Person[]): void =>
    controls.answer(
      question,
      people.map(({ id }) => id),
    );
  return (
    <>
      {question.isLasting && <AppText tone="muted">{t('which.holds')}</AppText>}
      <Card flush>
        {candidates.map((person) => (
          <PersonRow key={person.id} person={person} self={self} onPress={() => choose([person])} />
        ))}
      </Card>
      {candidates.length > 1 && (
        <ActionButton kind="soft" icon="users" label={t('which.all')} onPress={() => choose(candidates)} />
      )}
      <ActionButton kind="plain" label={t('which.none')} onPress={() => choose([])} />
    </>
  );
}

function AddPerson({
  offer,
  controls,
}: Pick<SheetContext, 'controls'> & { offer: PersonOffer }): ReactElement {
  const { t } = useTranslation('mentions');
  return (
    <>
      <AppText tone="muted">{t('offer.why')}</AppText>
      <ActionButton icon="user-plus" label={t('offer.add')} onPress={() => controls.add(offer)} />
      <ActionButton kind="plain" label={t('offer.skip')} onPress={() => controls.skip(offer)} />
    </>
  );
}

/** One sheet serves every point in turn, since iOS cannot open a modal while another is closing. */
export function OpenPointSheet({
  point,
  archive,
  controls,
}: SheetContext & { point: OpenPoint }): ReactElement {
  const { t } = useTranslation('mentions');
  const isQuestion = 'question' in point;
  const title = isQuestion
    ? t('which.title', { words: point.question.words })
    : t('offer.title', { words: point.offer.words });
  return (
    <Sheet title={title} onClose={controls.close}>
      {isQuestion ? (
        <WhichPerson question={point.question} archive={archive} controls={controls} />
      ) : (
        <AddPerson offer={point.offer} controls={controls} />
      )}
    </Sheet>
  );
}
