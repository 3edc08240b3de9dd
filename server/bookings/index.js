import { bookingRoutes } from './routes.js';
import { bookingDeadline } from './bookings.js';
import { serviceCases } from './cases.js';
import { chargeOutcomes, paymentLapse } from './checkout.js';
import { auditEscrow } from './escrow.js';
import { eraseAccount, erasureBlockers, outstanding, stopWork } from './leaving.js';
import { refundOutcomes } from './refunds.js';

export default {
  routes: bookingRoutes,
  deadlines: [paymentLapse, bookingDeadline],
  caseKinds: serviceCases,
  transferPurposes: { service_payment: chargeOutcomes, service_refund: refundOutcomes },
  hooks: { outstanding, stopWork, erasureBlockers, eraseAccount, audit: auditEscrow },
};
