import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE, themedStyles } from '../../constants/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The padding and rhythm of a screen's content, for a list's `contentContainerStyle`. */
export const SCREEN_CONTENT: ViewStyle = {
  flexGrow: 1,
  padding: SPACE.lg,
  paddingTop: SPACE.sm,
  gap: SPACE.lg,
};

/** The same, for a list of cards. */
export const CARD_LIST: ViewStyle = { ...SCREEN_CONTENT, gap: SPACE.sm };

interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** False when the child is a list that scrolls itself. */
  scrolls?: boolean;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance, header, width limit and footer. */
export function Screen({ title, top, actions, scrolls = true, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      <View style={[styles.column, safeArea]}>
        {title !== undefined && <ScreenHeader title={title} top={top} actions={actions} />}
        {scrolls ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={SCREEN_CONTENT}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.column}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: palette.ground },
  column: { flex: 1, width: '100%', maxWidth: SIZE.content },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
}));
