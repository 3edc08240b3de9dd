// Everything that the web build fetches after the first screen. It is one chunk, because Expo loads whatever
// two chunks share with the page.
export { default as AccountOnHold } from '../account/AccountOnHoldScreen';
export { default as Onboarding } from '../account/OnboardingScreen';
export { default as Operator } from '../account/OperatorScreen';
export { routeModules } from './routeModules';
