import { OUTLOOK_NAMES, withSign, type ChartReading } from '@astrology/guide/systems';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLanguage } from '../../helpers/i18n';
import { Row } from '../layouts/Row';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export const OUTLOOK_ICONS = {
  favourable: { name: 'trending-up', tone: 'good' },
  mixed: { name: 'minus', tone: 'caution' },
  unfavourable: { name: 'trending-down', tone: 'danger' },
} as const;

/** A verdict with every factor behind it. It goes inside a card. */
export function ReadingSummary({ reading }: { reading: ChartReading }): ReactElement {
  const language = useLanguage();
  const { verdict, headline, basis, factors } = reading;
  return (
    <>
      <Row>
        <Icon {...OUTLOOK_ICONS[verdict]} />
        <AppText size="heading" tone={OUTLOOK_ICONS[verdict].tone}>
          {OUTLOOK_NAMES[verdict][language]}
        </AppText>
      </Row>
      <AppText>{headline[language]}</AppText>
      <AppText size="small" tone="muted">
        {basis.map((sentence) => sentence[language]).join(language === 'zh' ? '' : ' ')}
      </AppText>
      {factors.map(({ text, points }, index) => (
        <Row key={index} style={styles.factor}>
          <AppText size="label" tone={points > 0 ? 'good' : 'danger'} style={styles.points}>
            {withSign(points)}
          </AppText>
          <AppText size="small" style={styles.text}>
            {text[language]}
          </AppText>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  factor: { alignItems: 'flex-start' },
  points: { minWidth: SPACE.xxl },
  text: { flex: 1 },
});
