import { defineRefusals } from '../refusals.js';

export const refuse = defineRefusals({
  provider_not_named: [
    400,
    'Say which provider this is about, with providerId.',
    'حدّد مقدّم الخدمة المقصود في providerId.',
  ],
  message_empty: [400, 'Write something or add a photo.', 'اكتب شيئًا أو أضف صورة.'],
  no_collector: [
    409,
    'You can write once a collector has accepted this pickup.',
    'يمكنك المراسلة بعد أن يقبل أحد الجامعين هذا الطلب.',
  ],
  thread_closed: [
    409,
    'This conversation is closed, because its job is over.',
    'أُغلقت هذه المحادثة لانتهاء العمل المرتبط بها.',
  ],
  nothing_to_report: [422, 'The other person has written nothing here.', 'لم يكتب الطرف الآخر شيئًا هنا.'],
});
