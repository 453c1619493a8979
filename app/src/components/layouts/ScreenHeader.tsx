import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';

export interface ScreenHeaderProps {
  title: string;
  /** A tab's first screen: a large title and no back button. */
  top?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, top, actions }: ScreenHeaderProps): ReactElement {
  const navigation = use(NavigationContext);
  const { t } = useTranslation();
  return (
    <View style={[styles.header, top && styles.top]}>
      {!top && navigation && (
        <IconAction icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <AppText
        role="heading"
        size={top ? 'headline' : 'title'}
        numberOfLines={top ? 2 : 1}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.touch + SPACE.md,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.sm,
  },
  top: { paddingLeft: SPACE.lg, paddingTop: SPACE.sm },
  title: { flex: 1 },
});
