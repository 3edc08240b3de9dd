import notices from '@greenstoop/core/notice-words/en/index.js';
import account from './account';
import addresses from './addresses';
import bookings from './bookings';
import calendar from './calendar';
import challenges from './challenges';
import checkout from './checkout';
import collector from './collector';
import common from './common';
import demo from './demo';
import device from './device';
import feed from './feed';
import help from './help';
import home from './home';
import impact from './impact';
import inbox from './inbox';
import messages from './messages';
import pickup from './pickup';
import pickupForm from './pickupForm';
import profile from './profile';
import provider from './provider';
import quotes from './quotes';
import reputation from './reputation';
import requests from './requests';
import rewards from './rewards';
import sync from './sync';
import terms from './terms';
import wallet from './wallet';

export default {
  account,
  addresses,
  bookings,
  calendar,
  challenges,
  checkout,
  collector,
  common,
  demo,
  device,
  feed,
  help,
  home,
  impact,
  inbox,
  messages,
  notices,
  pickup,
  pickupForm,
  profile,
  provider,
  quotes,
  reputation,
  requests,
  rewards,
  sync,
  terms,
  wallet,
};
