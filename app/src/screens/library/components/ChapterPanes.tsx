import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, useWindowDimensions, type ViewToken } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { GuideText } from '../../../components/chat/GuideText';
import { CARD_LIST } from '../../../components/layouts/Screen';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Card } from '../../../components/ui/Card';
import { SPACE, themedStyles } from '../../../constants/theme';
import { bookmarksOf } from '../../../store/library/BookmarkStore';
import { useAccountStore } from '../../../store/useAccount';
import { placedPassages, type PlacedPassage } from '../selection';
import type { OpenPage } from '../useReader';
import { ChapterHeading } from './ChapterHeading';
import { OriginalText, type Selecting } from './OriginalText';
import { PassageNotes } from './PassageNotes';

const TWO_COLUMNS_FROM = 700;

/** A passage, or a block of the chapter's commentary. */
type Entry = PlacedPassage | string;

/** Original and commentary: in columns when wide, and stacked on a phone. */
export function ChapterPanes({ page, ...selecting }: Selecting & { page: OpenPage }): ReactElement {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const bookmarks = useAccountStore(bookmarksOf);
  const isWide = useWindowDimensions().width >= TWO_COLUMNS_FROM;
  // Passages differ in height, so a list cannot jump to one. It starts there instead.
  const [first, setFirst] = useState(page.place.passage);
  const passages = useMemo(() => placedPassages(page.chapter).slice(first), [page.chapter, first]);
  const commentary = page.chapter.commentary ? [`## ${t('commentary')}`, ...page.chapter.commentary] : [];
  const isPaired = commentary.length === 0;

  const markPlace = useLatestCallback(({ viewableItems: [top] }: { viewableItems: ViewToken<Entry>[] }) => {
    if (typeof top?.item === 'object') bookmarks.mark({ ...page.place, passage: top.item.index });
  });
  const renderItem = ({ item }: { item: Entry }): ReactElement =>
    typeof item === 'string' ? (
      <GuideText text={item} />
    ) : (
      <Card testID="passage" style={isWide && isPaired && styles.columns}>
        <View style={isWide && isPaired && styles.fill}>
          <OriginalText placed={item} {...selecting} />
        </View>
        {isPaired && (
          <View style={[styles.notes, isWide && styles.fill]}>
            <PassageNotes page={page} placed={item} />
          </View>
        )}
      </Card>
    );
  const list = {
    renderItem,
    tabIndex: 0,
    initialNumToRender: 1,
    style: styles.fill,
    contentContainerStyle: CARD_LIST,
  } as const;
  return (
    <View style={[styles.fill, styles.columns]}>
      <FlatList<Entry>
        {...list}
        key={first}
        data={isWide ? passages : [...passages, ...commentary]}
        onViewableItemsChanged={markPlace}
        ListHeaderComponent={
          <>
            <ChapterHeading page={page} />
            {first > 0 && (
              <ActionButton kind="plain" icon="arrow-up" label={t('fromStart')} onPress={() => setFirst(0)} />
            )}
          </>
        }
      />
      {isWide && !isPaired && <FlatList<Entry> {...list} data={commentary} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  notes: { gap: SPACE.sm, paddingLeft: SPACE.md, borderLeftWidth: 2, borderLeftColor: palette.accent },
}));
