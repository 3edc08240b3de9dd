export const ROLE_LOOKS = {
  resident: { icon: 'home-variant-outline', tone: 'brand' },
  collector: { icon: 'truck-outline', tone: 'warning' },
  provider: { icon: 'toolbox-outline', tone: 'info' },
  admin: { icon: 'shield-account-outline', tone: 'neutral' },
};
