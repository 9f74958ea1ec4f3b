export const leash = {};
