import type { Scenes } from './scene';

export const proScenes: Scenes = {};
