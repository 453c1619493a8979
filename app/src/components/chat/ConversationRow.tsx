import type { Conversation } from '@astrology/contract/conversation';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/theme';
import { formatRecency } from '../../helpers/dates';
import { useLanguage } from '../../helpers/i18n';
import { Row } from '../layouts/Row';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

interface ConversationRowProps {
  conversation: Conversation;
  onPress: () => void;
}

export function ConversationRow({ conversation, onPress }: ConversationRowProps): ReactElement {
  const { title, preview, mode, updatedAt } = conversation;
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      <Row>
        {mode === 'multi' && <Icon name="layers" tone="primary" size={16} />}
        <AppText size="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText size="caption" tone="muted">
          {formatRecency(updatedAt, useLanguage())}
        </AppText>
      </Row>
      {preview ? (
        <AppText size="small" tone="muted" numberOfLines={2}>
          {preview}
        </AppText>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.touch + SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  title: { flex: 1 },
});
