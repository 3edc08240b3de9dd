export default {
  update: 'لديك تحديث جديد.',
  about_pickup: 'عملية الجمع ({{when}}): {{text}}',
  message_received_request: '{{category}}: لديك رسالة جديدة.',
  message_received_pickup: 'لديك رسالة جديدة.',
};
