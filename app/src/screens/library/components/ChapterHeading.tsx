import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { SPACE } from '../../../constants/theme';
import type { OpenPage } from '../useReader';

const UNNAMED_MAKERS = ['machine', 'third-party', 'unknown'] as const;
/** Editions differ by a few percent even where nothing is left out. */
const NEARLY_WHOLE = 0.8;

/** The chapter's title, and what the commentary pane holds and where it comes from. */
export function ChapterHeading({ page: { chapter, edition } }: { page: OpenPage }): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'credit' });
  const { rendering, source, licence } = edition;
  const unnamed = UNNAMED_MAKERS.find((maker) => maker === rendering?.madeBy);
  const sentences = [
    rendering ? t(unnamed ?? 'named', { kind: t(rendering.kind), name: rendering.madeBy }) : t('none'),
    rendering &&
      rendering.coverage < NEARLY_WHOLE &&
      t('partial', { percent: Math.round(100 * rendering.coverage) }),
    chapter.passages.some(({ words }) => words) && t('notes'),
    t('source', { source, licence: licence ?? t('noLicence') }),
  ];
  return (
    <View style={styles.heading}>
      <AppText serif role="heading" size="headline">
        {chapter.title}
      </AppText>
      <AppText size="caption" tone="muted">
        {sentences.filter(Boolean).join(' ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACE.xs, paddingBottom: SPACE.sm } });
