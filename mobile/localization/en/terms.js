export default {
  price: { quote: 'Quote', fee: 'Platform fee', tax: 'Tax', total: 'Total' },
  arrival: 'Arrival: {{window}}',
  withMaterials: 'Materials included',
  withoutMaterials: 'Materials not included',
};
