import admin from './admin.json';
import chat from './chat.json';
import cities from './cities.json';
import common from './common.json';
import connections from './connections.json';
import dates from './dates.json';
import discover from './discover.json';
import errors from './errors.json';
import languages from './languages.json';
import navigation from './navigation.json';
import photos from './photos.json';
import points from './points.json';
import profile from './profile.json';
import push from './push.json';
import safety from './safety.json';
import settings from './settings.json';
import signIn from './signIn.json';
import trips from './trips.json';
import verification from './verification.json';
import vocabulary from './vocabulary.json';
import wall from './wall.json';
import you from './you.json';

export const en = {
  admin,
  chat,
  cities,
  common,
  connections,
  dates,
  discover,
  errors,
  languages,
  navigation,
  photos,
  points,
  profile,
  push,
  safety,
  settings,
  signIn,
  trips,
  verification,
  vocabulary,
  wall,
  you,
};
