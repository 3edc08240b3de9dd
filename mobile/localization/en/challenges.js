export default {
  title: 'Challenges',
  active: { title: 'Active', empty: 'No challenges right now', emptyHint: 'New ones show here and on Home.' },
  badges: {
    title: 'Badges',
    empty: 'No badges yet',
    emptyHint: 'Join a challenge and reach its goal to earn one.',
  },
  goals: {
    kg_total: 'Recycle {{goal}} of any material',
    pickups: 'Complete {{goal}}',
    material_kg: '{{material}}: recycle {{goal}}',
  },
  pickups_one: '{{count}} pickup',
  pickups_other: '{{count}} pickups',
  progress: '{{progress}} of {{goal}}',
  ends: 'Ends {{when}}',
  join: 'Join',
  joinNamed: 'Join {{title}}',
  joined: 'You are in. Your next pickup counts.',
  earned: 'Badge earned {{date}}',
  rule: 'Pickups count from the moment you join, by the weights verified at your door.',
};
