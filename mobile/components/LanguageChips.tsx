import type { Language } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLanguage } from '../locales';
import { Chips } from './Chips';

// Each in its own tongue, for someone who cannot read the other.
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
] as const;

export function LanguageChips({
  onChange,
}: {
  onChange: (language: Language) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Chips
      label={t('auth.language')}
      options={LANGUAGES}
      value={currentLanguage()}
      onChange={onChange}
    />
  );
}
