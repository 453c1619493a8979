import { makeAutoObservable } from 'mobx';
import { i18n } from '../helpers/i18n';

export interface Notice {
  id: number;
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Feeds the app's one snackbar. */
export class NoticeStore {
  current: Notice | null = null;
  private shown = 0;

  constructor() {
    makeAutoObservable(this);
  }

  show(text: string, action?: Notice['action']): void {
    this.shown += 1;
    this.current = { id: this.shown, text, action };
  }

  dismiss(): void {
    this.current = null;
  }

  /** For work started by a tap: a failure is shown and never passes in silence. */
  watch(work: Promise<unknown>, failure?: string): void {
    work.catch(() => this.show(failure ?? i18n.t('failed')));
  }
}
