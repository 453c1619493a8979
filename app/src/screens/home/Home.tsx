import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconAction } from '../../components/ui/IconAction';
import { ListRow } from '../../components/ui/ListRow';
import { Tappable } from '../../components/ui/Tappable';
import { useToday } from '../../helpers/useToday';
import { useAppNavigation } from '../../navigation/routes';
import { archiveOf } from '../../store/ArchiveStore';
import { useAccountStore } from '../../store/useAccount';
import { SyncBanner } from '../sync/SyncBanner';
import { QuickActions } from './components/QuickActions';
import { RecentConversations } from './components/RecentConversations';
import { TodayCard } from './components/TodayCard';
import { useChatWarmUp } from './useChatWarmUp';
import { useQuickActions } from './useQuickActions';

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export const Home = observer(function Home() {
  const { t } = useTranslation(['home', 'people', 'account']);
  const navigation = useAppNavigation();
  const { self, people } = useAccountStore(archiveOf);
  const today = useToday();
  const actions = useQuickActions();
  useChatWarmUp();
  return (
    <Screen
      top
      title={t(`greeting.${partOfDay(new Date().getHours())}`, { name: self?.name })}
      actions={
        <IconAction
          icon="settings"
          label={t('account:settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <SyncBanner />
      <Tappable onPress={() => navigation.navigate('Day', { date: today })}>
        <TodayCard today={today} />
      </Tappable>
      <QuickActions actions={actions} />
      <Card flush>
        <ListRow
          leading={<Icon name="users" tone="primary" size={24} />}
          title={t('people:archive.title')}
          detail={
            people.length > 1
              ? t('archiveSize', { count: people.length - 1 })
              : t('people:archive.emptyTitle')
          }
          onPress={() => navigation.navigate('Archive')}
        />
      </Card>
      <RecentConversations />
    </Screen>
  );
});
