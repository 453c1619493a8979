import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/layouts/Row';
import { AppText } from '../../../components/ui/AppText';
import { IconAction } from '../../../components/ui/IconAction';
import type { OpenPage, ReaderState } from '../useReader';

export interface PageTurning {
  page: OpenPage;
  turnTo: ReaderState['turnTo'];
}

export function ChapterStepper({ page, turnTo }: PageTurning): ReactElement {
  const { t } = useTranslation('library');
  const [{ chapter }, count] = [page.place, page.edition.chapterTitles.length];
  return (
    <Row>
      <IconAction
        icon="chevron-left"
        label={t('previous')}
        disabled={chapter === 0}
        onPress={() => turnTo({ chapter: chapter - 1 })}
      />
      <AppText centered size="small" tone="muted" style={styles.fill}>
        {t('position', { chapter: chapter + 1, total: count })}
      </AppText>
      <IconAction
        icon="chevron-right"
        label={t('next')}
        disabled={chapter === count - 1}
        onPress={() => turnTo({ chapter: chapter + 1 })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
