export default {
  language: 'Language',
  machineTranslated: 'This translation was made by machine.',
  theme: 'Appearance',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
};
