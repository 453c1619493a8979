import type { Highlight } from '@astrology/contract/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layouts/Row';
import { ActionButton } from '../../../components/ui/ActionButton';
import { IconAction } from '../../../components/ui/IconAction';
import { newId } from '../../../helpers/newId';
import { usePremiumGate } from '../../../navigation/guards/usePremiumGate';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppStores } from '../../../store/AppStoresProvider';
import { useAccount } from '../../../store/useAccount';
import { quoteOf, type Sentence } from '../selection';
import type { OpenPage } from '../useReader';

interface SelectionBarProps {
  page: OpenPage;
  sentence: Sentence;
  marks: Highlight[];
  onDone: () => void;
}

export function SelectionBar({
  page: { work, edition, chapter, place },
  sentence,
  marks,
  onDone,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useAppNavigation();
  const { notices } = useAppStores();
  const { records, connection } = useAccount();
  const allows = usePremiumGate();
  const { start, end, text } = sentence;
  const existing = marks.find((mark) => mark.start === start);

  const toggle = (): void => {
    const highlight = { ...place, id: newId(), start, end, text, createdAt: new Date().toISOString() };
    notices.watch(
      (existing ? records.highlights.remove(existing.id) : records.highlights.save(highlight)).then(onDone),
    );
  };
  const ask = (): void => {
    if (!connection.isOnline) return notices.show(t('common:needsConnection'));
    if (!allows('libraryAsk')) return;
    const quote = quoteOf(sentence, work, edition, chapter.title);
    navigation.push('Conversation', { opening: { draft: t('question'), focus: { kind: 'quote', quote } } });
  };
  return (
    <Row>
      <ActionButton
        kind="soft"
        style={styles.fill}
        label={t(existing ? 'unhighlight' : 'highlight')}
        onPress={toggle}
      />
      <ActionButton style={styles.fill} label={t('ask')} onPress={ask} />
      <IconAction icon="x" label={t('common:cancel')} onPress={onDone} />
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
