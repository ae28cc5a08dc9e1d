export const alertParts = {};
