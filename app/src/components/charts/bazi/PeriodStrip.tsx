import type { PeriodVerdict } from '@astrology/engine/analysis';
import type { Pillar } from '@astrology/engine/ganzhi';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../../constants/theme';
import { Section } from '../../layouts/Section';
import { Tappable } from '../../ui/Tappable';
import { BoardText } from '../grid/BoardGrid';

const WIDTH = 68;
const TONES = { helpful: 'good', mixed: 'muted', testing: 'caution' } as const;

interface PeriodStripProps {
  title: string;
  periods: { pillar: Pillar; captions: string[]; verdict: PeriodVerdict }[];
  selected: number;
  onSelect: (index: number) => void;
}

export function PeriodStrip({ title, periods, selected, onSelect }: PeriodStripProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('charts');
  const scroller = useRef<ScrollView>(null);
  const showSelected = (): void =>
    scroller.current?.scrollTo({ x: Math.max(0, selected - 1.5) * (WIDTH + SPACE.xs), animated: false });
  return (
    <Section title={title}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={showSelected}
      >
        <View role="radiogroup" aria-label={title} style={styles.strip}>
          {periods.map(({ pillar, captions, verdict }, index) => (
            <Tappable
              key={pillar}
              role="radio"
              aria-checked={index === selected}
              onPress={() => onSelect(index)}
              style={[styles.period, index === selected && styles.selected]}
            >
              <BoardText tone="muted">{captions.join('\n')}</BoardText>
              <BoardText serif size="title">
                {pillar}
              </BoardText>
              <BoardText tone={TONES[verdict]}>{t(`bazi.periods.${verdict}`)}</BoardText>
            </Tappable>
          ))}
        </View>
      </ScrollView>
    </Section>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexDirection: 'row', gap: SPACE.xs },
  period: {
    width: WIDTH,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.primarySoft },
}));
