import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { PeopleSheet } from '../../../components/people/PeopleSheet';
import { archiveOf } from '../../../store/ArchiveStore';
import { useAccountStore } from '../../../store/useAccount';
import { DraftChips } from './DraftChips';
import { OpenPointSheet } from './OpenPointSheet';
import type { DraftPeopleControls } from './useDraftPeople';

/** The people of the message being written: its chips, and the sheets that settle who is meant. */
export const DraftPeople = observer(function DraftPeople({ people }: { people: DraftPeopleControls }) {
  const { t } = useTranslation('mentions');
  const archive = useAccountStore(archiveOf);
  const reading = people.read();
  return (
    <>
      <DraftChips reading={reading} self={archive.self} controls={people} />
      {people.openPoint && (
        <OpenPointSheet point={people.openPoint} archive={archive.people} controls={people} />
      )}
      {people.isPicking && (
        <PeopleSheet
          title={t('pickerTitle')}
          people={archive.people}
          without={archive.self && [archive.self.id]}
          onPick={people.pick}
          onAdd={() => people.add()}
          onClose={people.close}
        />
      )}
    </>
  );
});
