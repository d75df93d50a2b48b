export const merchantRules = {};
