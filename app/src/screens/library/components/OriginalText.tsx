import type { Highlight } from '@astrology/contract/library';
import { observer } from 'mobx-react-lite';
import { Text } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { themedStyles } from '../../../constants/theme';
import { bookmarksOf } from '../../../store/library/BookmarkStore';
import { useAccountStore } from '../../../store/useAccount';
import { sentencesOfPassage, type PlacedPassage, type Sentence } from '../selection';

const LEADING = 1.8;

export interface Selecting {
  marks: Highlight[];
  selected: Sentence | null;
  onSelect: (sentence: Sentence) => void;
}

export const OriginalText = observer(function OriginalText({
  placed,
  marks,
  selected,
  onSelect,
}: Selecting & { placed: PlacedPassage }) {
  const styles = useStyles();
  const fontSize = Number(useAccountStore(bookmarksOf).textSize);
  return (
    <AppText serif style={{ fontSize, lineHeight: LEADING * fontSize }}>
      {sentencesOfPassage(placed).map((sentence) => (
        <Text
          key={sentence.start}
          // A browser and a screen reader know no long press, so a tap selects too.
          onPress={() => onSelect(sentence)}
          onLongPress={() => onSelect(sentence)}
          style={[
            marks.some(({ start }) => start === sentence.start) && styles.marked,
            selected?.start === sentence.start && styles.selected,
          ]}
        >
          {sentence.text}
        </Text>
      ))}
    </AppText>
  );
});

const useStyles = themedStyles((palette) => ({
  marked: {
    backgroundColor: palette.cautionSoft,
    textDecorationLine: 'underline',
    textDecorationColor: palette.caution,
  },
  selected: { backgroundColor: palette.primary, color: palette.onPrimary },
}));
