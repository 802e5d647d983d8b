import type { Scenes } from './scene';

export const crewScenes: Scenes = {};
