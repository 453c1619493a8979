import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon';
import { IconAction } from '../ui/IconAction';
import { TextBox } from './TextBox';

const QUERY_LENGTH = 100;

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={QUERY_LENGTH}
      accessory={
        value ? (
          <IconAction icon="x" tone="muted" label={t('clear')} onPress={() => onChange('')} />
        ) : (
          <Icon name="search" tone="muted" />
        )
      }
    />
  );
}
