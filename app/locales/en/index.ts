import legal from '../../../domain/legal/en.json';
import accountStatus from './accountStatus.json';
import activity from './activity.json';
import admin from './admin.json';
import chat from './chat.json';
import cities from './cities.json';
import comments from './comments.json';
import common from './common.json';
import compose from './compose.json';
import connections from './connections.json';
import dates from './dates.json';
import discover from './discover.json';
import errors from './errors.json';
import feedback from './feedback.json';
import languages from './languages.json';
import navigation from './navigation.json';
import photos from './photos.json';
import points from './points.json';
import profile from './profile.json';
import profileForm from './profileForm.json';
import push from './push.json';
import referral from './referral.json';
import safety from './safety.json';
import settings from './settings.json';
import signIn from './signIn.json';
import trips from './trips.json';
import verification from './verification.json';
import vocabulary from './vocabulary.json';
import wall from './wall.json';
import you from './you.json';

export const en = {
  accountStatus,
  activity,
  admin,
  chat,
  cities,
  comments,
  common,
  compose,
  connections,
  dates,
  discover,
  errors,
  feedback,
  languages,
  legal,
  navigation,
  photos,
  points,
  profile,
  profileForm,
  push,
  referral,
  safety,
  settings,
  signIn,
  trips,
  verification,
  vocabulary,
  wall,
  you,
};
