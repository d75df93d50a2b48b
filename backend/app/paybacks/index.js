export const paybacks = {};
