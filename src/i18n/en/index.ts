import { about } from './about';
import { backup } from './backup';
import { common } from './common';
import { editor } from './editor';
import { entries } from './entries';
import { exchange } from './exchange';
import { game } from './game';
import { group } from './group';
import { lists } from './lists';
import { location } from './location';
import { map } from './map';
import { media } from './media';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { offline } from './offline';
import { onboarding } from './onboarding';
import { planning } from './planning';
import { radar } from './radar';
import { regulations } from './regulations';
import { seasons } from './seasons';
import { settings } from './settings';
import { sky } from './sky';
import { summary } from './summary';
import { weather } from './weather';

export const en = {
  about,
  backup,
  common,
  editor,
  entries,
  exchange,
  game,
  group,
  lists,
  location,
  map,
  media,
  navigation,
  notifications,
  offline,
  onboarding,
  planning,
  radar,
  regulations,
  seasons,
  settings,
  sky,
  summary,
  weather,
};
