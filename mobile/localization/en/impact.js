export default {
  title: 'Your impact',
  lifetime: 'of CO₂ saved so far',
  co2: 'CO₂ saved',
  diverted: 'Waste diverted',
  pickups: 'Pickups',
  monthly: 'Month by month',
  monthlyHint: 'CO₂ saved, in kg',
  byMaterial: 'Diverted by material',
  saved: '{{weight}} of CO₂ saved',
  source:
    'CO₂ figures are estimates: your verified weights times a factor for each material, based on the US EPA’s WARM model.',
  share: 'Share with the community',
  emptyHint: 'Every kilo weighed at your door is counted here.',
};
