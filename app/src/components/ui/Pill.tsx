import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE, themedStyles } from '../../constants/theme';
import type { Action } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconAction } from './IconAction';
import { Tappable } from './Tappable';

interface PillProps extends Action {
  icon?: IconName;
  /** Makes the pill a choice that is on or off. */
  selected?: boolean;
  onRemove?: () => void;
}

/** A chip. Its shape is drawn inside a full-height touch target. */
export function Pill({ label, onPress, icon, selected, onRemove }: PillProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const tone = selected ? 'onPrimary' : 'primary';
  return (
    <View style={styles.pill}>
      <View style={[styles.shape, selected && styles.selected]} />
      <Tappable
        role={selected === undefined ? 'button' : 'checkbox'}
        aria-checked={selected}
        onPress={() => onPress()}
        style={[styles.target, onRemove && styles.beforeRemove]}
      >
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <AppText size="small" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </Tappable>
      {onRemove && (
        <IconAction icon="x" tone={tone} label={t('remove', { name: label })} onPress={onRemove} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', maxWidth: '100%' },
  shape: {
    position: 'absolute',
    top: SPACE.xs,
    bottom: SPACE.xs,
    left: 0,
    right: 0,
    borderRadius: RADIUS.hero,
    backgroundColor: palette.primarySoft,
  },
  selected: { backgroundColor: palette.primary },
  target: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minWidth: SIZE.touch,
    padding: SPACE.md,
  },
  beforeRemove: { paddingRight: 0 },
  label: { flexShrink: 1 },
}));
