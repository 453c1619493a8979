import { useState } from 'react';

/** Where an @ was just typed, other than inside an e-mail address. */
function typedAtSign(before: string, after: string): number | undefined {
  if (after.length !== before.length + 1) return undefined;
  let at = 0;
  while (at < before.length && before[at] === after[at]) at += 1;
  return /[@＠]/.test(after.charAt(at)) && !/\w/.test(after.charAt(at - 1)) ? at : undefined;
}

export interface AtSign {
  /** The draft with a name written after the @ that is waiting for one; null when none is. */
  complete: ((name: string) => string) | null;
  dismiss: () => void;
}

export function useAtSign(draft: string): AtSign {
  const [seen, setSeen] = useState<{ draft: string; at?: number }>({ draft });
  if (seen.draft !== draft) setSeen({ draft, at: typedAtSign(seen.draft, draft) });
  const { at } = seen;
  return {
    complete:
      at === undefined
        ? null
        : (name) => `${draft.slice(0, at + 1)}${name} ${draft.slice(at + 1).trimStart()}`,
    dismiss: () => setSeen({ draft }),
  };
}
