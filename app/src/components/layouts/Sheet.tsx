import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE, themedStyles } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Takes the full height and leaves scrolling to a list inside. */
  tall?: boolean;
}

/** A bottom sheet over the screen. Render it only while it is open. */
export function Sheet({ title, onClose, tall, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + SPACE.xxl }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, tall && styles.fill, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText role="heading" size="title" style={styles.fill}>
              {title}
            </AppText>
            <IconAction icon="x" label={t('close')} onPress={onClose} />
          </View>
          {tall ? (
            <View style={[styles.content, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.content,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: palette.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingTop: SPACE.lg,
  },
  content: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.md },
  fill: { flex: 1 },
}));
