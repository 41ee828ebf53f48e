export const discover = (state = {}) => state;
