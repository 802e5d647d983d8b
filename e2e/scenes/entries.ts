import type { Scenes } from './scene';

export const entriesScenes: Scenes = {};
