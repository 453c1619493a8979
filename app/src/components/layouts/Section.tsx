import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { ActionButton, type Action } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Row } from './Row';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: Action;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Row>
        <AppText role="heading" size="heading" style={styles.title}>
          {title}
        </AppText>
        {action && <ActionButton kind="plain" {...action} />}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm }, title: { flex: 1 } });
