import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { SIZE } from '../../constants/theme';
import { useAppStores } from '../../store/AppStoresProvider';

export const NoticeBar = observer(function NoticeBar() {
  const { notices } = useAppStores();
  if (!notices.current) return null;
  const { id, text, action } = notices.current;
  return (
    <Portal key={id}>
      <Snackbar
        visible
        action={action}
        duration={action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
        onDismiss={() => notices.dismiss()}
        wrapperStyle={styles.aboveTabsAndFooters}
      >
        {text}
      </Snackbar>
    </Portal>
  );
});

const styles = StyleSheet.create({
  aboveTabsAndFooters: { bottom: 2 * SIZE.touch, maxWidth: SIZE.content, alignSelf: 'center' },
});
