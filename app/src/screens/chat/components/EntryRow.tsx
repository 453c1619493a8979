import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Bubble } from '../../../components/chat/Bubble';
import { Row } from '../../../components/layouts/Row';
import { AppText } from '../../../components/ui/AppText';
import { Pill } from '../../../components/ui/Pill';
import { SPACE } from '../../../constants/theme';
import { useAppNavigation } from '../../../navigation/routes';
import { archiveOf } from '../../../store/ArchiveStore';
import type { ThreadEntry, ThreadStore } from '../../../store/chat/ThreadStore';
import type { UnsentQuestion } from '../../../store/chat/UnsentStore';
import { useAccountStore } from '../../../store/useAccount';
import { useLanguage } from '../../../helpers/i18n';
import { kinLabel } from '@astrology/guide/mentions';
import { Answer } from './Answer';
import { FocusNote } from './FocusNote';
import { HelpOffer } from './HelpOffer';
import { PendingAnswer } from './PendingAnswer';
import { Suggestions } from './Suggestions';

export interface EntryActions {
  onAsk: (text: string) => void;
  onRetry: (question: UnsentQuestion) => void;
  onEdit: (question: UnsentQuestion) => void;
}

interface EntryRowProps extends EntryActions, ThreadEntry {
  thread: ThreadStore;
  isLatest: boolean;
  onHeight: (questionId: string, height: number) => void;
}

const PeopleChips = observer(function PeopleChips({ personIds }: { personIds: readonly string[] }) {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const archive = useAccountStore(archiveOf);
  const people = personIds.flatMap((id) => archive.get(id) ?? []);
  if (people.length === 0) return null;
  return (
    <Row wraps>
      {people.map((person) => (
        <Pill
          key={person.id}
          icon="user"
          label={`${person.name} · ${kinLabel(person, archive.self)[language]}`}
          onPress={() => navigation.navigate('Person', { personId: person.id })}
        />
      ))}
    </Row>
  );
});

export const EntryRow = observer(function EntryRow(props: EntryRowProps) {
  const { question, answer, thread, isLatest, onHeight, onAsk, onRetry, onEdit } = props;
  return (
    <View
      testID="entry"
      style={styles.entry}
      onLayout={({ nativeEvent }) => onHeight(question.id, nativeEvent.layout.height)}
    >
      <Bubble from="user">
        {question.focus && <FocusNote focus={question.focus} />}
        <AppText selectable>{question.text}</AppText>
      </Bubble>
      {question.turn?.isWorrying && answer?.details && (
        <HelpOffer text={question.text} language={question.turn.language} />
      )}
      <View>
        <PeopleChips personIds={question.personIds} />
        {answer ? (
          <Answer answer={answer} receipt={question.receipt ?? null} />
        ) : (
          <PendingAnswer
            question={question}
            thread={thread}
            onRetry={() => onRetry(question)}
            onEdit={() => onEdit(question)}
          />
        )}
        {isLatest && answer?.details && <Suggestions questions={answer.details.followUps} onAsk={onAsk} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
