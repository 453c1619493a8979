import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layouts/Row';
import { Pill } from '../../../components/ui/Pill';
import { useAppNavigation } from '../../../navigation/routes';

/** The tools that live beside the saved charts. */
export function ChartTools(): ReactElement {
  const { t } = useTranslation(['charts', 'readings']);
  const navigation = useAppNavigation();
  return (
    <Row wraps>
      <Pill icon="compass" label={t('house.title')} onPress={() => navigation.navigate('FengShui')} />
      <Pill
        icon="layers"
        label={t('readings:multi.title')}
        onPress={() => navigation.navigate('MultiReading', {})}
      />
      <Pill
        icon="heart"
        label={t('readings:pair.title')}
        onPress={() => navigation.navigate('Compatibility', {})}
      />
      <Pill
        icon="clock"
        label={t('readings:hour.title')}
        onPress={() => navigation.navigate('Rectification', {})}
      />
    </Row>
  );
}
