import type { Focus } from '@astrology/contract/attachment';
import { focusName } from '@astrology/guide/systems';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { SPACE, themedStyles } from '../../../constants/theme';
import { useLanguage } from '../../../helpers/i18n';
import { multiReadingsOf } from '../../../store/readings/MultiReadingStore';
import { useAccountStore } from '../../../store/useAccount';

function useFocusLabel(focus: Focus): string {
  const { t } = useTranslation('readings');
  const language = useLanguage();
  const readings = useAccountStore(multiReadingsOf);
  switch (focus.kind) {
    case 'quote':
      return focus.quote.passage;
    case 'chart':
      return focusName(focus)[language];
    case 'reading':
      return t('multi.focus', { question: readings.get(focus.readingId)?.question ?? '' });
  }
}

/** Names the passage, chart or reading that a question is about. */
export const FocusNote = observer(function FocusNote({ focus }: { focus: Focus }) {
  return (
    <View style={useStyles().note}>
      <AppText size="small" tone="muted" serif={focus.kind === 'quote'} numberOfLines={3}>
        {useFocusLabel(focus)}
      </AppText>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  note: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: SPACE.sm,
    borderLeftWidth: 2,
    borderLeftColor: palette.accent,
  },
}));
