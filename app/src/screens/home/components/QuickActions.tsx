import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { SPACE } from '../../../constants/theme';

export interface QuickAction extends Action {
  icon: IconName;
  locked?: boolean;
}

export function QuickActions({ actions }: { actions: QuickAction[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {actions.map(({ label, icon, locked, onPress }) => (
        <Tappable key={label} onPress={onPress} style={styles.cell}>
          <Card style={styles.tile}>
            <Icon name={icon} tone="primary" size={24} />
            <AppText size="small" centered>
              {label}
            </AppText>
            {locked && (
              <View style={styles.lock}>
                <Icon name="lock" tone="muted" size={12} />
              </View>
            )}
          </Card>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  cell: { flexGrow: 1, flexBasis: '30%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  lock: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
