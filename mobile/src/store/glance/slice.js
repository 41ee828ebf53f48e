export const glance = (state = {}) => state;
