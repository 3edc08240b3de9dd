export default {
  day: 'اليوم',
  hours: 'الساعات',
  otherDay: 'يوم آخر',
  otherHours: 'ساعات أخرى',
  morning: 'صباحًا',
  afternoon: 'بعد الظهر',
  evening: 'مساءً',
  anyTime: 'أي وقت',
  from: 'من',
  until: 'إلى',
  earlier: '{{name}}: تقديم',
  later: '{{name}}: تأخير',
};
