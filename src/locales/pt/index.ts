// Machine-translated from English into European Portuguese.
import type { Messages } from '../messages';
import { account } from './account';
import { board } from './board';
import { common } from './common';
import { connections } from './connections';
import { corrections } from './corrections';
import { follow } from './follow';
import { home } from './home';
import { map } from './map';
import { ride } from './ride';
import { search } from './search';
import { settings } from './settings';
import { share } from './share';
import { three } from './three';
import { time } from './time';
import { timetable } from './timetable';
import { train } from './train';

export const pt: Messages = {
  common,
  timetable,
  corrections,
  map,
  time,
  board,
  train,
  search,
  connections,
  home,
  ride,
  share,
  follow,
  account,
  settings,
  three,
};
