import { clipped } from '@astrology/guide/titles';
import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';
import { Pill } from '../../../components/ui/Pill';
import { SPACE } from '../../../constants/theme';
import { useAppNavigation } from '../../../navigation/routes';
import { multiReadingsOf } from '../../../store/readings/MultiReadingStore';
import { useAccountStore } from '../../../store/useAccount';

const LABEL_LENGTH = 32;

/** The multi-system readings made in a conversation. */
export const ReadingLinks = observer(function ReadingLinks({ conversationId }: { conversationId: string }) {
  const navigation = useAppNavigation();
  const readings = useAccountStore(multiReadingsOf).saved.filter(
    (each) => each.conversationId === conversationId,
  );
  if (readings.length === 0) return null;
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.content}>
      {readings.map(({ id, question }) => (
        <Pill
          key={id}
          icon="layers"
          label={clipped(question, LABEL_LENGTH)}
          onPress={() => navigation.navigate('MultiResult', { readingId: id })}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
