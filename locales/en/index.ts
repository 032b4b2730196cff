import { about } from './about';
import { adhkar } from './adhkar';
import { alerts } from './alerts';
import { calculation } from './calculation';
import { calendar } from './calendar';
import { common } from './common';
import { counter } from './counter';
import { home } from './home';
import { location } from './location';
import { miqat } from './miqat';
import { personalSupplications } from './personal-supplications';
import { prayerTimes } from './prayer-times';
import { prohibitions } from './prohibitions';
import { qibla } from './qibla';
import { recitation } from './recitation';
import { settings } from './settings';
import { tasbih } from './tasbih';
import { umrah } from './umrah';
import { whatIf } from './what-if';
import { widgets } from './widgets';

export const en = {
  about,
  adhkar,
  alerts,
  calculation,
  calendar,
  common,
  counter,
  home,
  location,
  miqat,
  personalSupplications,
  prayerTimes,
  prohibitions,
  qibla,
  recitation,
  settings,
  tasbih,
  umrah,
  whatIf,
  widgets,
};
