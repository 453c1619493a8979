import type { Listed } from '@astrology/contract/records';
import { SYSTEM_NAMES } from '@astrology/guide/systems';
import type { ReactElement } from 'react';
import { formatRecency } from '../../helpers/dates';
import { useLanguage } from '../../helpers/i18n';
import { ListRow } from '../ui/ListRow';
import { SystemBadge } from './SystemBadge';

export function ChartRow({ chart, onPress }: { chart: Listed<'charts'>; onPress: () => void }): ReactElement {
  const language = useLanguage();
  return (
    <ListRow
      title={chart.title}
      detail={`${SYSTEM_NAMES[chart.system][language]} · ${formatRecency(chart.castAt, language)}`}
      leading={<SystemBadge system={chart.system} />}
      onPress={onPress}
    />
  );
}
