import type { Work } from '@astrology/contract/library';
import { labelOf } from '@astrology/guide/terms';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { CARD_LIST } from '../../../components/layouts/Screen';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useLanguage } from '../../../helpers/i18n';
import { useAppNavigation } from '../../../navigation/routes';
import { worksOf } from '../../../store/library/WorksStore';
import { useOptionalAccountStore } from '../../../store/useAccount';

const WorkRow = observer(function WorkRow({ work }: { work: Work }) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const works = useOptionalAccountStore(worksOf);
  const { id, title, era, author, isAttributed, renderings, status, chapterCount } = work;
  const details = [
    era?.[language],
    author && isAttributed ? t('attributed', { author }) : author,
    status === 'ready' ? t('chapterCount', { count: chapterCount }) : t(`status.${status}`),
    ...renderings.map((each) => t(`editions.${each}`)),
    works?.downloaded.has(id) && t('downloaded'),
  ];
  return (
    <Card flush>
      <ListRow
        title={labelOf(title, language)}
        detail={details.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('Reader', { workId: id })}
      />
    </Card>
  );
});

export function WorkList({ works, empty }: { works: readonly Work[]; empty?: ReactElement }): ReactElement {
  return (
    <FlatList
      data={works}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CARD_LIST}
      ListEmptyComponent={empty}
      renderItem={({ item }) => <WorkRow work={item} />}
    />
  );
}
