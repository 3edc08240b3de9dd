export default {
  request_nearby: 'طلب جديد قريب منك: {{category}}.',
  request_expired: 'انتهت صلاحية طلبك ({{category}}). يمكنك إعادة نشره بلمسة واحدة.',
  quote_received: 'عرض جديد على طلب {{category}}: {{totalMinor}} شاملًا كل شيء.',
  quote_revised: 'عُدّل عرض على طلب {{category}}. أصبح {{totalMinor}} شاملًا كل شيء.',
  quote_withdrawn: 'سُحب عرض بقيمة {{totalMinor}} على طلب {{category}}.',
  quote_declined: 'لم يقع الاختيار على عرضك ({{category}}).',
  quote_declined_expired: 'انتهت صلاحية الطلب الذي قدّمت عليه عرضًا ({{category}}).',
  quote_declined_cancelled: 'أُلغي الطلب الذي قدّمت عليه عرضًا ({{category}}).',
};
