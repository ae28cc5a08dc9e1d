export const printingParts = {};
