export default {
  day: 'Day',
  hours: 'Hours',
  otherDay: 'Other day',
  otherHours: 'Other hours',
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
  anyTime: 'Any time',
  from: 'From',
  until: 'Until',
  earlier: '{{name}}: earlier',
  later: '{{name}}: later',
};
