import { observer } from 'mobx-react-lite';
import { Screen } from '../../components/layouts/Screen';
import { useLanguage } from '../../helpers/i18n';
import { useRouteParams } from '../../navigation/routes';
import { useAppStores } from '../../store/AppStoresProvider';
import { WorkList } from './components/WorkList';

export const Category = observer(function Category() {
  const language = useLanguage();
  const { categoryId } = useRouteParams<'Category'>();
  const category = useAppStores().catalogue.categories.find(({ id }) => id === categoryId);
  return (
    <Screen scrolls={false} title={category?.name[language] ?? ''}>
      <WorkList works={category?.works ?? []} />
    </Screen>
  );
});
