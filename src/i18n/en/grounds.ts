export const grounds = {};
