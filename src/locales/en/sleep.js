export const sleep = {};
