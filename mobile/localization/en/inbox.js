export default {
  title: 'Notifications',
  bell: 'Notifications, {{unread}} unread',
  new: 'New',
  open: 'Open',
  empty: 'Nothing yet',
  emptyHint: 'News of your pickups, quotes and payments arrives here.',
  messages: 'Messages',
  messageName: 'Message {{name}}',
  unreadMessages_one: '{{count}} new message',
  unreadMessages_other: '{{count}} new messages',
};
