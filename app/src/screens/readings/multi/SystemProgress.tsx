import type { SystemCard } from '@astrology/contract/readings';
import { OUTLOOK_NAMES, SYSTEM_NAMES } from '@astrology/guide/systems';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { OUTLOOK_ICONS } from '../../../components/charts/ReadingSummary';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { SIZE, useAppTheme } from '../../../constants/theme';
import { useLanguage } from '../../../helpers/i18n';

const UNREAD = {
  pending: { name: 'more-horizontal', tone: 'primary' },
  failed: { name: 'x', tone: 'muted' },
} as const;

/** The ring is half full once the chart is cast, and full once it is read. */
export function SystemProgress({ card, onOpen }: { card: SystemCard; onOpen?: () => void }): ReactElement {
  const { t } = useTranslation('readings');
  const language = useLanguage();
  const { palette } = useAppTheme();
  const { system, status, verdict, summary, chartId } = card;
  const icon = verdict ? OUTLOOK_ICONS[verdict] : UNREAD[status === 'failed' ? status : 'pending'];
  const name = SYSTEM_NAMES[system][language];
  return (
    <Card flush role="group" aria-label={name}>
      <ListRow
        title={`${name} · ${verdict ? OUTLOOK_NAMES[verdict][language] : t(`multi.status.${status}`)}`}
        detail={summary}
        onPress={onOpen}
        leading={
          <AnimatedCircularProgress
            size={SIZE.touch}
            width={3}
            rotation={0}
            fill={50 * (Number(chartId !== null) + Number(status === 'done'))}
            tintColor={palette[icon.tone]}
            backgroundColor={palette.fill}
          >
            {() => <Icon {...icon} />}
          </AnimatedCircularProgress>
        }
      />
    </Card>
  );
}
