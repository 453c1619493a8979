import { MESSAGE_LENGTH } from '@astrology/contract/chat';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Row } from '../../../components/layouts/Row';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { IconAction } from '../../../components/ui/IconAction';
import { Pill } from '../../../components/ui/Pill';
import { RADIUS, SPACE, themedStyles } from '../../../constants/theme';
import type { ThreadStore } from '../../../store/chat/ThreadStore';
import { useAccount } from '../../../store/useAccount';
import { DraftPeople } from '../mentions/DraftPeople';
import type { Composer } from '../useComposer';
import { DraftInput } from './DraftInput';
import { FocusNote } from './FocusNote';

export const ComposerBar = observer(function ComposerBar({
  thread,
  composer,
}: {
  thread: ThreadStore;
  composer: Composer;
}) {
  const styles = useStyles();
  const { t } = useTranslation(['chat', 'common']);
  const { plan, connection } = useAccount();
  const { draft, focus, people } = composer;
  const { attempt } = thread;
  const { length } = draft.trim();
  const send = (): void => {
    Keyboard.dismiss();
    composer.ask(draft);
  };

  return (
    <View style={styles.bar}>
      {!connection.isOnline && <Callout tone="caution" icon="wifi-off" text={t('common:needsConnection')} />}
      {length > MESSAGE_LENGTH && (
        <Callout
          tone="danger"
          text={t('composer.tooLong', { limit: MESSAGE_LENGTH, excess: length - MESSAGE_LENGTH })}
        />
      )}
      <DraftPeople people={people} />
      <View style={styles.box}>
        {focus && (
          <Row style={styles.focus}>
            <FocusNote focus={focus} />
            <IconAction icon="x" tone="muted" label={t('composer.dropFocus')} onPress={composer.dropFocus} />
          </Row>
        )}
        <DraftInput
          value={draft}
          placeholder={t(composer.isMulti ? 'composer.multiPlaceholder' : 'composer.placeholder')}
          onChange={composer.setDraft}
          onSend={() => composer.ask(draft)}
        />
        <Row style={styles.tools}>
          <IconAction icon="at-sign" tone="muted" label={t('composer.mention')} onPress={people.openPicker} />
          <Pill
            icon={plan.allows('multiSystem') ? 'layers' : 'lock'}
            label={t('composer.multi')}
            selected={composer.isMulti}
            onPress={composer.toggleMulti}
          />
          <AppText size="caption" tone={plan.messagesLeft === 0 ? 'caution' : 'muted'} style={styles.quota}>
            {plan.messagesLeft !== null && t('composer.left', { left: plan.messagesLeft })}
          </AppText>
          {attempt && (
            <IconAction
              icon="stop-circle"
              tone="primary"
              label={t('composer.stop')}
              onPress={() => attempt.stop()}
            />
          )}
          <IconAction
            filled
            icon="arrow-up"
            label={t('composer.send')}
            disabled={length === 0 || attempt !== null}
            onPress={send}
          />
        </Row>
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  bar: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  box: {
    padding: SPACE.xs,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focus: { paddingLeft: SPACE.md, paddingTop: SPACE.xs },
  tools: { columnGap: 0 },
  quota: { flex: 1, paddingHorizontal: SPACE.sm, textAlign: 'right' },
}));
