import { DATE_LIMITS } from '@astrology/contract/dates';
import type { CivilDate } from '@astrology/engine/civil';
import { rankDays } from '@astrology/engine/dates';
import { PURPOSE_NAMES } from '@astrology/guide/dates';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AskDateSheet } from '../../components/calendar/AskDateSheet';
import { SCREEN_CONTENT, Screen } from '../../components/layouts/Screen';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconAction } from '../../components/ui/IconAction';
import { TextTabs } from '../../components/ui/TextTabs';
import { SPACE } from '../../constants/theme';
import { useLanguage } from '../../helpers/i18n';
import { DaySheet } from './components/DaySheet';
import { Filters } from './components/Filters';
import { HeatMap } from './components/HeatMap';
import { ResultCard } from './components/ResultCard';
import { ResultsFooter } from './components/ResultsFooter';
import { SearchSummary } from './components/SearchSummary';
import type { DateResultsState } from './useDateResults';

const PANES = ['ranked', 'map'] as const;

export const DateResultsView = observer(function DateResultsView(results: DateResultsState) {
  const { search, lookFurther } = results;
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const [pane, setPane] = useState<(typeof PANES)[number]>('ranked');
  const [isAsking, setAsking] = useState(false);
  const [opened, setOpened] = useState<CivilDate | null>(null);
  const isEmpty = search.chosen.length === 0;

  const actions = (
    <>
      <IconAction icon="share-2" label={t('results.share')} disabled={isEmpty} onPress={results.share} />
      <IconAction
        icon="download"
        label={t('results.export')}
        disabled={isEmpty}
        onPress={results.exportFile}
      />
    </>
  );
  const head = (
    <View style={styles.stack}>
      <SearchSummary search={search} />
      {results.isStale && <Callout tone="caution" text={t('results.changed')} />}
      <Filters search={search} />
      <TextTabs
        label={t('results.view')}
        options={PANES.map((value) => ({ value, label: t(`results.${value}`) }))}
        value={pane}
        onChange={setPane}
      />
    </View>
  );
  const nothingFound = (
    <EmptyState
      icon="calendar"
      title={t('results.none')}
      body={t(rankDays(search.days).length > 0 ? 'results.noneFiltered' : 'results.noneBody')}
      action={lookFurther}
    />
  );
  const foot = (
    <View style={styles.stack}>
      <ActionButton
        kind="soft"
        icon="help-circle"
        label={t('results.whyNot')}
        onPress={() => setAsking(true)}
      />
      {search.ranked.length > 0 && (
        <>
          {lookFurther && <ActionButton kind="plain" {...lookFurther} />}
          <AppText size="small" tone="muted">
            {t('results.shortlistHint', { max: DATE_LIMITS.savedDays })}
          </AppText>
        </>
      )}
    </View>
  );

  return (
    <Screen
      scrolls={false}
      title={t('results.title', { purpose: PURPOSE_NAMES[search.purpose][language] })}
      actions={actions}
      footer={!isEmpty && <ResultsFooter {...results} />}
    >
      <FlatList
        contentContainerStyle={SCREEN_CONTENT}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={3}
        data={pane === 'ranked' ? search.ranked : []}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => <ResultCard {...results} day={item} onOpen={() => setOpened(item.date)} />}
        ListHeaderComponent={head}
        ListEmptyComponent={pane === 'map' ? <HeatMap search={search} onOpen={setOpened} /> : nothingFound}
        ListFooterComponent={foot}
      />
      {isAsking && (
        <AskDateSheet title={t('results.whyNot')} onPick={setOpened} onClose={() => setAsking(false)} />
      )}
      {opened && <DaySheet {...results} date={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
});

const styles = StyleSheet.create({ stack: { gap: SPACE.sm } });
