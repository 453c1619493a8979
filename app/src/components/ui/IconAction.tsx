import type { ReactElement } from 'react';
import { RADIUS, SIZE, themedStyles, type Tone } from '../../constants/theme';
import type { Action } from './ActionButton';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconActionProps extends Action {
  icon: IconName;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
}

export function IconAction({ icon, label, onPress, tone, filled, disabled }: IconActionProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.circle, filled && styles.filled]}
    >
      <Icon name={icon} tone={filled ? 'onPrimary' : tone} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  circle: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: palette.primary },
}));
