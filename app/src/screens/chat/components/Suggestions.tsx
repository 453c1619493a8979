import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { RADIUS, SIZE, SPACE, themedStyles } from '../../../constants/theme';

interface SuggestionsProps {
  questions: readonly string[];
  onAsk: (text: string) => void;
}

export function Suggestions({ questions, onAsk }: SuggestionsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  return (
    <View role="group" aria-label={t('thread.suggestions')} style={styles.list}>
      {questions.map((question) => (
        <Tappable key={question} onPress={() => onAsk(question)} style={styles.suggestion}>
          <AppText size="small" tone="primary" style={styles.words}>
            {question}
          </AppText>
          <Icon name="arrow-up-right" tone="muted" size={16} />
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { gap: SPACE.sm },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  words: { flex: 1 },
}));
