import type { AnswerMessage, Receipt } from '@astrology/contract/conversation';
import { plainTextOf } from '@astrology/guide/titles';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bubble } from '../../../components/chat/Bubble';
import { GuideText } from '../../../components/chat/GuideText';
import { Row } from '../../../components/layouts/Row';
import { AppText } from '../../../components/ui/AppText';
import { IconAction } from '../../../components/ui/IconAction';
import { SPACE } from '../../../constants/theme';
import { formatRecency } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';
import { useAppStores } from '../../../store/AppStoresProvider';
import { Evidence } from './Evidence';
import { HelpAnswer } from './HelpAnswer';
import { ReceiptSheet } from './ReceiptSheet';

export function Answer({
  answer,
  receipt,
}: {
  answer: AnswerMessage;
  receipt: Receipt | null;
}): ReactElement {
  const { t } = useTranslation('chat');
  const language = useLanguage();
  const { notices } = useAppStores();
  const [hasReceipt, showReceipt] = useState(false);
  const { text, details, model, wasStopped, createdAt } = answer;
  if (!details) return <HelpAnswer text={text} />;

  const copy = (): void =>
    notices.watch(setStringAsync(plainTextOf(text)).then(() => notices.show(t('answer.copied'))));
  const byline = [
    wasStopped && t('answer.stopped'),
    model ? t('answer.model', { model }) : t('answer.builtIn'),
    formatRecency(createdAt, language),
  ];
  return (
    <>
      <Bubble from="guide" role="article" aria-label={t('answer.label')}>
        <GuideText text={text} />
        <Evidence details={details} />
      </Bubble>
      <Row style={styles.foot}>
        <AppText size="caption" tone="muted" style={styles.byline}>
          {byline.filter(Boolean).join(' · ')}
        </AppText>
        <IconAction icon="copy" tone="muted" label={t('answer.copy')} onPress={copy} />
        <IconAction icon="eye" tone="muted" label={t('receipt.title')} onPress={() => showReceipt(true)} />
      </Row>
      {hasReceipt && <ReceiptSheet receipt={receipt} model={model} onClose={() => showReceipt(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ foot: { columnGap: 0 }, byline: { flex: 1, paddingLeft: SPACE.xs } });
