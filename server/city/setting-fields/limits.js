import { whole } from './whole.js';

export default {
  operatorOnly: {
    maxSignInCodes: whole(1, 1e6, 1000, 'Most sign-in codes that the whole city sends in 10 minutes'),
  },
};
