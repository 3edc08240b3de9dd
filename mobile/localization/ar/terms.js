export default {
  price: { quote: 'سعر العرض', fee: 'رسوم المنصة', tax: 'الضريبة', total: 'الإجمالي' },
  arrival: 'الوصول: {{window}}',
  withMaterials: 'يشمل المواد',
  withoutMaterials: 'لا يشمل المواد',
};
