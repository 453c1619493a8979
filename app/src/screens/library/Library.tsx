import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SearchBox } from '../../components/form/SearchBox';
import { CARD_LIST, Screen } from '../../components/layouts/Screen';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { TextTabs } from '../../components/ui/TextTabs';
import { SPACE } from '../../constants/theme';
import { useLanguage } from '../../helpers/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAppStores } from '../../store/AppStoresProvider';
import { worksOf } from '../../store/library/WorksStore';
import { useOptionalAccountStore } from '../../store/useAccount';
import { RequestStatus } from '../shell/RequestStatus';
import { useRequest } from '../shell/useRequest';
import { WorkList } from './components/WorkList';

const SHELVES = ['categories', 'downloaded'] as const;

export const Library = observer(function Library() {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { catalogue } = useAppStores();
  const works = useOptionalAccountStore(worksOf);
  const request = useRequest();
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('categories');
  const { run } = request;
  const refresh = useCallback(() => run(() => catalogue.refresh()), [catalogue, run]);
  useFocusEffect(refresh);

  const isSearching = query.trim() !== '';
  return (
    <Screen top scrolls={false} title={t('title')}>
      <View style={styles.tools}>
        <SearchBox label={t('search')} value={query} onChange={setQuery} />
        {works && !isSearching && (
          <TextTabs
            label={t('title')}
            options={SHELVES.map((value) => ({ value, label: t(value) }))}
            value={shelf}
            onChange={setShelf}
          />
        )}
      </View>
      {isSearching && (
        <WorkList
          works={catalogue.search(query)}
          empty={<EmptyState icon="search" title={t('noMatch')} body={t('noMatchBody')} />}
        />
      )}
      {!isSearching && shelf === 'downloaded' && (
        <WorkList
          works={catalogue.works.filter(({ id }) => works?.downloaded.has(id))}
          empty={<EmptyState icon="download" title={t('noDownloads')} body={t('noDownloadsBody')} />}
        />
      )}
      {!isSearching && shelf === 'categories' && (
        <FlatList
          data={catalogue.categories}
          refreshing={false}
          onRefresh={refresh}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={CARD_LIST}
          ListEmptyComponent={<RequestStatus request={request} />}
          renderItem={({ item }) => (
            <Card flush>
              <ListRow
                title={item.name[language]}
                detail={t('workCount', { count: item.workCount })}
                onPress={() => navigation.navigate('Category', { categoryId: item.id })}
              />
            </Card>
          )}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  tools: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.xs },
});
