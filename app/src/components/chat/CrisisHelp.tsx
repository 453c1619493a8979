import type { Language } from '@astrology/contract/primitives';
import { CRISIS_HELP, HELP_DIRECTORY_URL, HELP_LINES } from '@astrology/guide/safety';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

// A tablet cannot dial. The number stays on the screen either way.
const open = (url: string): void => void openURL(url).catch(() => undefined);

/** Bundled with the app, so it needs neither a connection nor quota. */
export function CrisisHelp({ language }: { language: Language }): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <>
      <AppText>{CRISIS_HELP[language].body}</AppText>
      <Card flush>
        {HELP_LINES.map(({ region, name, phone }) => (
          <ListRow
            key={phone}
            title={region[language]}
            detail={name[language]}
            trailing={
              <AppText size="label" tone="primary">
                {phone}
              </AppText>
            }
            onPress={() => open(`tel:${phone.replace(/ /g, '')}`)}
          />
        ))}
      </Card>
      <ActionButton
        kind="soft"
        icon="globe"
        label={t('help.directory', { lng: language })}
        onPress={() => open(HELP_DIRECTORY_URL)}
      />
    </>
  );
}
