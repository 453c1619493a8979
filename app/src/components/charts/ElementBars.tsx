import { ELEMENTS, type Element } from '@astrology/engine/ganzhi';
import { ELEMENT_NAMES, labelOf } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useAppTheme } from '../../constants/theme';
import { useLanguage } from '../../helpers/i18n';
import { Row } from '../layouts/Row';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface ElementBarsProps {
  /** In any unit: each is shown as its part of their sum. */
  shares: Record<Element, number>;
  useful?: Element;
}

export function ElementBars({ shares, useful }: ElementBarsProps): ReactElement {
  const { palette } = useAppTheme();
  const { t } = useTranslation('chat');
  const language = useLanguage();
  const total = ELEMENTS.reduce((sum, element) => sum + shares[element], 0);
  const largest = Math.max(...Object.values(shares));
  const nameOf = (element: Element): string => labelOf(ELEMENT_NAMES[element], language);

  return (
    <View style={styles.bars}>
      <Row style={styles.columns}>
        <View style={styles.bars}>
          {ELEMENTS.map((element) => (
            <AppText key={element} aria-hidden size="caption" tone={element}>
              {nameOf(element)}
            </AppText>
          ))}
        </View>
        <View style={[styles.bars, styles.fill]}>
          {ELEMENTS.map((element) => {
            const percent = `${Math.round((100 * shares[element]) / total)}%`;
            const bar = {
              width: `${(80 * shares[element]) / largest}%`,
              backgroundColor: palette[element],
            } as const;
            return (
              <Row key={element} accessible role="img" aria-label={`${nameOf(element)} ${percent}`}>
                <View style={[styles.bar, bar]} />
                <AppText size="caption" tone="muted">
                  {percent}
                </AppText>
              </Row>
            );
          })}
        </View>
      </Row>
      {useful && (
        <Row>
          <Icon name="star" tone={useful} size={12} />
          <AppText size="caption" tone="muted">
            {t('figures.useful', { element: nameOf(useful) })}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: SPACE.xs },
  columns: { alignItems: 'stretch' },
  fill: { flex: 1 },
  bar: { height: SPACE.sm, minWidth: 2, borderRadius: RADIUS.pill },
});
