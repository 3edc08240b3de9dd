export default {
  update: 'You have an update.',
  about_pickup: 'Pickup ({{when}}): {{text}}',
  message_received_request: '{{category}}: you have a new message.',
  message_received_pickup: 'You have a new message.',
};
