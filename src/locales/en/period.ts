export const period = {};
