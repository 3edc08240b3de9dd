import { noticeGroup } from '@greenstoop/core/notice-groups.js';

const LOOKS = {
  pickups: { icon: 'recycle', tone: 'brand' },
  nearby: { icon: 'map-marker-outline', tone: 'brand' },
  messages: { icon: 'message-text-outline', tone: 'info' },
  services: { icon: 'toolbox-outline', tone: 'info' },
  money: { icon: 'wallet-outline', tone: 'warning' },
  community: { icon: 'trophy-outline', tone: 'lime' },
};

export const noticeLook = (type) =>
  LOOKS[noticeGroup(type)] ?? { icon: 'shield-account-outline', tone: 'neutral' };
