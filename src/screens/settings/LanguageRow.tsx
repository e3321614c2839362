import { useTranslation } from 'react-i18next';

import { GroupRow } from '../../components/molecules/GroupRow';
import { Pills } from '../../components/molecules/Pills';
import { LANGUAGES, type Language } from '../../domain/language';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';

/** Never translated, so that everyone can find their own language in any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
};

export function LanguageRow() {
  const { t } = useTranslation();
  const { change } = useApp().services.settings;
  const language = useAppStore('settings', (settings) => settings.language);
  return (
    <GroupRow icon="translate" title={t('settings.language.title')}>
      <Pills<Language | 'phone'>
        label={t('settings.language.title')}
        options={[
          { value: 'phone', label: t('settings.language.phone') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={language ?? 'phone'}
        onChange={(value) => change({ language: value === 'phone' ? null : value })}
      />
    </GroupRow>
  );
}
