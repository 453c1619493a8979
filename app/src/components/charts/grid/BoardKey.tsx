import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText';

/** How to read the board above it. */
export function BoardKey({ text }: { text: string }): ReactElement {
  return (
    <AppText size="caption" tone="muted">
      {text}
    </AppText>
  );
}
