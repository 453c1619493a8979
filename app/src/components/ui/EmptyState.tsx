import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../constants/theme';
import { ActionButton, type Action } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  action?: Action;
}

export function EmptyState({ icon, title, body, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon name={icon} tone="primary" size={24} />
      </View>
      <AppText size="heading" centered>
        {title}
      </AppText>
      {body ? (
        <AppText size="small" tone="muted" centered>
          {body}
        </AppText>
      ) : null}
      {action && <ActionButton {...action} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.xxl },
  badge: { padding: SPACE.lg, borderRadius: RADIUS.pill, backgroundColor: palette.primarySoft },
}));
