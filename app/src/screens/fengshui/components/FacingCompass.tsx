import { mountainAt } from '@astrology/engine/fengshui';
import { mountainName } from '@astrology/guide/systems';
import type { ReactElement } from 'react';
import { useChartWords } from '../../../components/charts/useChartWords';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { useHeading } from '../useHeading';
import { MountainDial } from './MountainDial';

interface FacingCompassProps {
  /** What the dial shows when there is no sensor. */
  typedDegrees: number | undefined;
  onTake: (degrees: number) => void;
}

export function FacingCompass({ typedDegrees, onTake }: FacingCompassProps): ReactElement {
  const { t, label } = useChartWords();
  const { hasSensor, heading } = useHeading();
  const degrees = heading ?? typedDegrees;
  return (
    <Card>
      <MountainDial label={t('house.compass')} degrees={degrees} />
      <AppText size="title" centered>
        {degrees === undefined ? '—' : `${degrees}° · ${label(mountainName(mountainAt(degrees)))}`}
      </AppText>
      <AppText size="small" tone="muted" centered>
        {t(hasSensor ? 'house.howTo' : 'house.noSensor')}
      </AppText>
      {heading !== undefined && (
        <ActionButton
          kind="soft"
          icon="compass"
          label={t('house.useHeading')}
          onPress={() => onTake(heading)}
        />
      )}
    </Card>
  );
}
