import account from './account';
import addresses from './addresses';
import booking from './booking';
import challenges from './challenges';
import collector from './collector';
import common from './common';
import demo from './demo';
import feed from './feed';
import home from './home';
import impact from './impact';
import inbox from './inbox';
import pickup from './pickup';
import profile from './profile';
import provider from './provider';
import quotes from './quotes';
import rewards from './rewards';
import services from './services';
import wallet from './wallet';

export default {
  account,
  addresses,
  booking,
  challenges,
  collector,
  common,
  demo,
  feed,
  home,
  impact,
  inbox,
  pickup,
  profile,
  provider,
  quotes,
  rewards,
  services,
  wallet,
};
