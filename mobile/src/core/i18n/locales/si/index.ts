import account from './account.json';
import auth from './auth.json';
import bidding from './bidding.json';
import common from './common.json';
import earnings from './earnings.json';
import errors from './errors.json';
import events from './events.json';
import home from './home.json';
import navigation from './navigation.json';
import phoneCheck from './phoneCheck.json';
import profile from './profile.json';
import safety from './safety.json';
import shell from './shell.json';
import trip from './trip.json';

export const si = {
  ...account,
  ...auth,
  ...bidding,
  ...common,
  ...earnings,
  ...errors,
  ...events,
  ...home,
  ...navigation,
  ...phoneCheck,
  ...profile,
  ...safety,
  ...shell,
  ...trip,
};
