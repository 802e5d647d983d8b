import { account } from './account';
import { backup } from './backup';
import { billing } from './billing';
import { branding } from './branding';
import { common } from './common';
import { components } from './components';
import { documents } from './documents';
import { entries } from './entries';
import { errors } from './errors';
import { formats } from './formats';
import { notifications } from './notifications';
import { pay } from './pay';
import { period } from './period';
import { permissions } from './permissions';
import { review } from './review';
import { schedule } from './schedule';
import { settings } from './settings';
import { shifts } from './shifts';
import { sites } from './sites';
import { statistics } from './statistics';
import { submissions } from './submissions';
import { surfaces } from './surfaces';
import { today } from './today';

export const en = {
  account,
  backup,
  billing,
  branding,
  common,
  components,
  documents,
  entries,
  errors,
  formats,
  notifications,
  pay,
  period,
  permissions,
  review,
  schedule,
  settings,
  shifts,
  sites,
  statistics,
  submissions,
  surfaces,
  today,
};

/** The shape of every language. A missing or extra key in a translation is a type error. */
export type Messages = typeof en;
