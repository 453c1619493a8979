import { referralFor } from '@astrology/guide/safety';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Bubble } from '../../../components/chat/Bubble';
import { GuideText } from '../../../components/chat/GuideText';
import { Row } from '../../../components/layouts/Row';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { SPACE } from '../../../constants/theme';
import { failureText } from '../../../helpers/http/failureText';
import type { ThreadStore } from '../../../store/chat/ThreadStore';
import type { UnsentQuestion } from '../../../store/chat/UnsentStore';
import { HelpAnswer } from './HelpAnswer';

interface PendingAnswerProps {
  question: UnsentQuestion;
  thread: ThreadStore;
  onRetry: () => void;
  onEdit: () => void;
}

/** The place of an answer that is on its way, or that did not come. */
export const PendingAnswer = observer(function PendingAnswer({
  question,
  thread,
  onRetry,
  onEdit,
}: PendingAnswerProps) {
  const { t } = useTranslation(['chat', 'common']);
  const isCrisis = useMemo(() => referralFor(question.text) === 'crisis', [question.text]);
  if (isCrisis) return <HelpAnswer text={question.text} />;

  const { attempt } = thread;
  if (attempt?.questionId === question.id) {
    return (
      <Bubble from="guide" aria-busy>
        {attempt.text ? <GuideText text={attempt.text} /> : null}
        <Row>
          <ActivityIndicator aria-hidden size={SPACE.lg} />
          <AppText size="small" tone="muted">
            {t(attempt.text ? 'thread.writing' : 'thread.thinking')}
          </AppText>
        </Row>
      </Bubble>
    );
  }

  const setback = thread.setbacks.get(question.id) ?? 'unanswered';
  return (
    <>
      <Callout
        tone={setback === 'stopped' ? 'primary' : 'danger'}
        text={typeof setback === 'string' ? t(`thread.${setback}`) : failureText(setback)}
      />
      <Row style={styles.actions}>
        <ActionButton kind="plain" icon="edit-2" label={t('common:edit')} onPress={onEdit} />
        <ActionButton
          kind="plain"
          icon="rotate-cw"
          label={t('common:retry')}
          disabled={attempt !== null}
          onPress={onRetry}
        />
      </Row>
    </>
  );
});

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' } });
