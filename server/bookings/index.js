import { transferCases } from './bank-transfers.js';
import { bookingDeadline } from './bookings.js';
import { bookingCases } from './cases.js';
import { quoteChanged, requestClosed } from './checkout.js';
import { auditEscrow } from './escrow.js';
import { canSeeIssuePhotos } from './issues.js';
import { eraseAccount, erasureBlockers, outstanding, stopWork } from './leaving.js';
import { paymentRoutes } from './payment-routes.js';
import { paymentLapse } from './payments.js';
import { proposalLapse } from './proposal-endings.js';
import { chargeOutcomes } from './purchases.js';
import { failedRefundCase, payoutAccountSet, refundOutcomes } from './refunds.js';
import { refundedAtBank } from './restored.js';
import { reviewCases } from './review-cases.js';
import { reviewRoutes } from './review-routes.js';
import { bookingRoutes } from './routes.js';

export default {
  routes: [...paymentRoutes, ...bookingRoutes, ...reviewRoutes],
  deadlines: [paymentLapse, proposalLapse, bookingDeadline],
  caseKinds: { ...bookingCases, ...transferCases, ...reviewCases, refund_failed: failedRefundCase },
  transferPurposes: { service_payment: chargeOutcomes, service_refund: refundOutcomes },
  photoPurposes: { booking_issue: canSeeIssuePhotos },
  hooks: {
    quoteChanged,
    requestClosed,
    payoutAccountSet,
    refundedAtBank,
    outstanding,
    stopWork,
    erasureBlockers,
    eraseAccount,
    audit: auditEscrow,
  },
};
