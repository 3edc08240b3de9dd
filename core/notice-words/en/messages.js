export default {
  update: 'You have an update.',
  message_received_request: 'New message about the {{category}} job.',
  message_received_pickup: 'New message about the pickup of {{when}}.',
};
