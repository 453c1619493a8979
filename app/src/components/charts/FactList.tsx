import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Row } from '../layouts/Row';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function FactList({ facts }: { facts: [name: string, value: string][] }): ReactElement {
  return (
    <Card style={styles.card}>
      {facts.map(([name, value], index) => (
        <Row key={index} style={styles.fact}>
          <AppText size="small" tone="muted" style={styles.name}>
            {name}
          </AppText>
          <AppText size="small" style={styles.value}>
            {value}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  fact: { alignItems: 'flex-start' },
  name: { flex: 2 },
  value: { flex: 3 },
});
