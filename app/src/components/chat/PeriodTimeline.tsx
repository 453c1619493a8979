import type { Language } from '@astrology/contract/primitives';
import type { TimelineSpan } from '@astrology/contract/reply';
import { yearOf } from '@astrology/engine/civil';
import { labelOf, pillarName } from '@astrology/guide/terms';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../constants/theme';
import { formatDate } from '../../helpers/dates';
import { useLanguage } from '../../helpers/i18n';
import { AppText } from '../ui/AppText';

const UNITS = ['decade', 'year', 'month', 'day'] as const;
const TONES = { helpful: 'good', mixed: 'muted', testing: 'caution' } as const;
const CELL_WIDTH = 64;

function spanLabel({ unit, from, to }: TimelineSpan, language: Language): string {
  if (unit === 'decade') return `${yearOf(from)}–${to.slice(2, 4)}`;
  return unit === 'year' ? String(yearOf(from)) : formatDate(from, language, 'dayAndMonth');
}

function SpanRow({ spans }: { spans: readonly TimelineSpan[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const language = useLanguage();
  const scroller = useRef<ScrollView>(null);
  // The row opens on the span in focus, with half of an earlier one showing that there is more.
  const skipped = Math.max(0, spans.findIndex(({ inFocus }) => inFocus) - 1.5);

  return (
    <ScrollView
      horizontal
      ref={scroller}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.spans}
      onContentSizeChange={(width) =>
        scroller.current?.scrollTo({ x: (width * skipped) / spans.length, animated: false })
      }
    >
      {spans.map((span) => {
        const [when, tone] = [spanLabel(span, language), t(`figures.${span.tone}`)];
        return (
          <View
            key={span.from}
            accessible
            role="img"
            aria-label={`${when}, ${labelOf(pillarName(span.pillar), language)}, ${tone}`}
            style={[styles.cell, styles[span.tone], span.inFocus && styles.inFocus]}
          >
            <AppText size="caption">{when}</AppText>
            <AppText serif>{span.pillar}</AppText>
            <AppText size="caption" tone={TONES[span.tone]}>
              {tone}
            </AppText>
          </View>
        );
      })}
    </ScrollView>
  );
}

/** Decades, years, months and days, a row for each unit, with how each span sits with the chart. */
export function PeriodTimeline({ spans }: { spans: readonly TimelineSpan[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.spans}>
      {UNITS.map((unit) => {
        const row = spans.filter((span) => span.unit === unit);
        return row.length > 0 && <SpanRow key={unit} spans={row} />;
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  spans: { gap: SPACE.xs },
  cell: {
    alignItems: 'center',
    minWidth: CELL_WIDTH,
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  inFocus: { borderColor: palette.accent },
  helpful: { backgroundColor: palette.goodSoft },
  mixed: { backgroundColor: palette.fill },
  testing: { backgroundColor: palette.cautionSoft },
}));
