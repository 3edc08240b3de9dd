import { useTranslation } from 'react-i18next';
import { languages } from '../../localization';
import { chooseLanguage, chooseTheme, preferences } from '../../services/preferences';
import { useStore } from '../../utils/store';
import { Card, Field, Segmented } from '../ui';

const THEME_ICONS = { system: 'cellphone', light: 'white-balance-sunny', dark: 'weather-night' };

export function Preferences() {
  const { t, i18n } = useTranslation();
  const { theme } = useStore(preferences);
  const languageOptions = Object.entries(languages).map(([value, { name }]) => ({ value, label: name }));
  const themeOptions = Object.entries(THEME_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`profile.themes.${value}`),
  }));

  return (
    <Card gap="lg">
      <Field label={t('profile.language')} hint={i18n.language !== 'en' && t('profile.machineTranslated')}>
        <Segmented
          label={t('profile.language')}
          options={languageOptions}
          value={i18n.language}
          onChange={chooseLanguage}
        />
      </Field>
      <Field label={t('profile.theme')}>
        <Segmented label={t('profile.theme')} options={themeOptions} value={theme} onChange={chooseTheme} />
      </Field>
    </Card>
  );
}
