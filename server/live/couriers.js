import { mailCourier } from './mail.js';
import { smsCourier } from './sms.js';

// One { serves, deliver } for each kind of contact that the city can reach.
export const couriersOf = ({ mail, sms }) => ({
  email: mail && mailCourier(mail),
  phone: sms && smsCourier(sms),
});
