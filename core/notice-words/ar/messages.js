export default {
  update: 'لديك تحديث جديد.',
  message_received_request: 'رسالة جديدة بشأن طلب {{category}}.',
  message_received_pickup: 'رسالة جديدة بشأن عملية الجمع ({{when}}).',
};
