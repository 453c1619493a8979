import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { SearchBox } from '../../components/form/SearchBox';
import { SCREEN_CONTENT, Screen } from '../../components/layouts/Screen';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconAction } from '../../components/ui/IconAction';
import { PersonRow } from '../../components/people/PersonRow';
import { SPACE } from '../../constants/theme';
import { searchPeople } from '../../helpers/people';
import { useAppNavigation } from '../../navigation/routes';
import { archiveOf } from '../../store/ArchiveStore';
import { useAccountStore } from '../../store/useAccount';
import { SyncBanner } from '../sync/SyncBanner';
import { SyncMark } from '../sync/SyncMark';
import { usePullToRefresh } from '../shell/usePullToRefresh';
import { byGeneration } from './generations';

export const Archive = observer(function Archive() {
  const { t } = useTranslation('people', { keyPrefix: 'archive' });
  const navigation = useAppNavigation();
  const { people, self } = useAccountStore(archiveOf);
  const [query, setQuery] = useState('');
  const refresh = usePullToRefresh();
  const add = (): void => navigation.navigate('PersonEditor', {});

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      actions={<IconAction filled icon="plus" label={t('add')} onPress={add} />}
    >
      <SectionList
        {...refresh}
        sections={byGeneration(searchPeople(people, query))}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[SCREEN_CONTENT, styles.close]}
        ListHeaderComponent={
          <View style={styles.close}>
            <SearchBox label={t('search')} value={query} onChange={setQuery} />
            <SyncBanner />
          </View>
        }
        renderSectionHeader={({ section }) => (
          <AppText role="heading" size="label" tone="muted" style={styles.group}>
            {t(`groups.${section.key}`)}
          </AppText>
        )}
        renderItem={({ item }) => (
          <Card flush>
            <PersonRow
              person={item}
              self={self}
              onPress={() => navigation.navigate('Person', { personId: item.id })}
            />
            <SyncMark collection="people" id={item.id} />
          </Card>
        )}
        ListEmptyComponent={<EmptyState icon="search" title={t('noMatch')} />}
        ListFooterComponent={
          people.length === 1 && !query ? (
            <EmptyState
              icon="users"
              title={t('emptyTitle')}
              body={t('emptyBody')}
              action={{ label: t('addFirst'), onPress: add }}
            />
          ) : null
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({ close: { gap: SPACE.sm }, group: { paddingTop: SPACE.sm } });
