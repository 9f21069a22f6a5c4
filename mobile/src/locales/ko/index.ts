/** The Korean text, one section for each feature. */
import { ai } from './ai';
import { alarms } from './alarms';
import { backup } from './backup';
import { calendar } from './calendar';
import { common } from './common';
import { diary } from './diary';
import { entries } from './entries';
import { holidays } from './holidays';
import { records } from './records';
import { retrospective } from './retrospective';
import { rooms } from './rooms';
import { settings } from './settings';
import { summary } from './summary';
import { widgets } from './widgets';

export const ko = {
  ai,
  alarms,
  backup,
  calendar,
  common,
  diary,
  entries,
  holidays,
  records,
  retrospective,
  rooms,
  settings,
  summary,
  widgets,
};
