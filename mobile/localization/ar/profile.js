export default {
  language: 'اللغة',
  machineTranslated: 'هذه ترجمة آلية.',
  theme: 'المظهر',
  themes: { system: 'النظام', light: 'فاتح', dark: 'داكن' },
};
