import type { Scenes } from './scene';

export const sitesScenes: Scenes = {};
