import type { Scenes } from './scene';

export const insightsScenes: Scenes = {};
