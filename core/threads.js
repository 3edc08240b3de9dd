export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_MESSAGES_PER_HOUR = 300;

// A thread is named by `{ pickupId }` or `{ requestId, providerId }`. This is its screen.
export const threadPath = ({ pickupId, requestId, providerId }) =>
  pickupId ? `/messages/pickup/${pickupId}` : `/messages/request/${requestId}/${providerId}`;
