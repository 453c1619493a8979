import type { Tier } from '@astrology/engine/dates';
import { TIER_NAMES } from '@astrology/guide/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, useAppTheme } from '../../constants/theme';
import { useLanguage } from '../../helpers/i18n';
import { Row } from '../layouts/Row';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** Each tier has its own shape, so colour is never the only cue. */
export const TIER_LOOKS = {
  recommended: { icon: 'check', tone: 'good', fill: 'goodSoft' },
  plain: { icon: 'circle', tone: 'caution', fill: 'cautionSoft' },
  avoid: { icon: 'x', tone: 'muted', fill: 'fill' },
} as const;

export function TierBadge({ tier, score }: { tier: Tier; score?: number }): ReactElement {
  const { t } = useTranslation('calendar');
  const { palette } = useAppTheme();
  const name = TIER_NAMES[tier][useLanguage()];
  const { icon, tone, fill } = TIER_LOOKS[tier];
  return (
    <Row style={[styles.badge, { backgroundColor: palette[fill] }]}>
      <Icon name={icon} tone={tone} size={14} />
      <AppText size="label" tone={tone}>
        {score === undefined ? name : t('results.score', { tier: name, score })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    columnGap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
