import { router } from 'expo-router';

export const TABS_BY_ROLE = {
  resident: ['home', 'activity', 'wallet', 'profile'],
  collector: ['queue', 'jobs', 'wallet', 'profile'],
  provider: ['inbox', 'jobs', 'wallet', 'profile'],
};

const ROLE_FOLDER = /\((resident|collector|provider)\)\//;

export const isRouteFor = (role, routeName) => (routeName.match(ROLE_FOLDER)?.[1] ?? role) === role;

export const startPath = (role) => `/${TABS_BY_ROLE[role][0]}`;

// A screen opened by a link or a reload has nothing behind it.
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function goToStart() {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
