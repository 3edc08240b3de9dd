import { whole } from './whole.js';

export default {
  shown: {
    quietFromHour: whole(0, 23, 22, 'The hour from which no notice is e-mailed or texted'),
    quietUntilHour: whole(0, 23, 7, 'The hour at which they start again; the same hour means never quiet'),
  },
  operatorOnly: {
    outreachAfterMinutes: whole(1, 120, 5, 'How long a notice stays unread before it is e-mailed or texted'),
    outreachPerDay: whole(0, 100, 6, 'The most e-mails or texts with notices to one person in a day'),
  },
};
