import type { Person } from '@astrology/contract/person';
import { kinLabel } from '@astrology/guide/mentions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Row } from '../../../components/layouts/Row';
import { Pill } from '../../../components/ui/Pill';
import { SIZE } from '../../../constants/theme';
import { useLanguage } from '../../../helpers/i18n';
import { useAppNavigation } from '../../../navigation/routes';
import type { DraftReading } from './DraftPeopleStore';
import type { DraftPeopleControls } from './useDraftPeople';

interface DraftChipsProps {
  reading: DraftReading;
  self: Person | undefined;
  controls: DraftPeopleControls;
}

export function DraftChips({ reading, self, controls }: DraftChipsProps): ReactElement | null {
  const { t } = useTranslation('mentions');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { attached, questions, offers } = reading;
  if (attached.length + questions.length + offers.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.tray}>
      <Row wraps role="group" aria-label={t('chips')} aria-live="polite">
        {attached.map((person) => (
          <Pill
            key={person.id}
            icon="user"
            label={t('chip', { name: person.name, kin: kinLabel(person, self)[language] })}
            onPress={() => navigation.navigate('Person', { personId: person.id })}
            onRemove={() => controls.remove(person.id)}
          />
        ))}
        {questions.map((question) => (
          <Pill
            key={question.key}
            icon="help-circle"
            label={t('which.chip', { words: question.words })}
            onPress={() => controls.ask(question)}
          />
        ))}
        {offers.map((offer) => (
          <Pill
            key={offer.key}
            icon="user-plus"
            label={t('offer.chip', { words: offer.words })}
            onPress={() => controls.add(offer)}
            onRemove={() => controls.skip(offer)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

// Half of a third row shows that the chips scroll.
const styles = StyleSheet.create({ tray: { flexGrow: 0, maxHeight: SIZE.touch * 2.5 } });
