import type { Conversation } from '@astrology/contract/conversation';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ConversationRow } from '../../../components/chat/ConversationRow';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconAction } from '../../../components/ui/IconAction';
import { Tappable } from '../../../components/ui/Tappable';
import { SIZE, SPACE, themedStyles } from '../../../constants/theme';
import { SyncMark } from '../../sync/SyncMark';
import type { MenuStep } from './ConversationMenu';

interface SwipeRowProps {
  conversation: Conversation;
  onOpen: () => void;
  onMenu: (step: MenuStep) => void;
}

/** Swiping uncovers Delete. The options button offers the same to anyone who does not swipe. */
export function SwipeRow({ conversation, onOpen, onMenu }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['chat', 'common']);
  // A browser ends a drag with a click, which must not count as a tap on the row.
  const isSwiped = useRef(false);
  const unlessSwiped = (act: () => void) => () => void (isSwiped.current || act());

  return (
    <Card flush>
      <Swipeable
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
        onSwipeableClose={() => (isSwiped.current = false)}
        childrenContainerStyle={styles.face}
        renderRightActions={(_progress, _translation, row) => (
          <Tappable
            aria-hidden
            tabIndex={-1}
            style={styles.delete}
            onPress={() => {
              row.close();
              onMenu('delete');
            }}
          >
            <Icon name="trash-2" tone="danger" />
            <AppText size="label" tone="danger">
              {t('common:delete')}
            </AppText>
          </Tappable>
        )}
      >
        <View style={styles.row}>
          <ConversationRow conversation={conversation} onPress={unlessSwiped(onOpen)} />
        </View>
        <IconAction
          icon="more-vertical"
          tone="muted"
          label={t('menu.for', { title: conversation.title })}
          onPress={unlessSwiped(() => onMenu('choose'))}
        />
      </Swipeable>
      <SyncMark collection="conversations" id={conversation.id} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  face: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.card },
  row: { flex: 1, marginRight: -SPACE.lg },
  delete: {
    width: 2 * SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.dangerSoft,
  },
}));
