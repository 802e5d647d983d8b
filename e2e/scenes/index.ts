import { crewScenes } from './crew';
import { documentsScenes } from './documents';
import { entriesScenes } from './entries';
import { insightsScenes } from './insights';
import { proScenes } from './pro';
import type { Scenes } from './scene';
import { settingsScenes } from './settings';
import { sitesScenes } from './sites';
import { todayScenes } from './today';

export const allScenes: Scenes = {
  ...crewScenes,
  ...documentsScenes,
  ...entriesScenes,
  ...insightsScenes,
  ...proScenes,
  ...settingsScenes,
  ...sitesScenes,
  ...todayScenes,
};
