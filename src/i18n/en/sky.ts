export const sky = {};
