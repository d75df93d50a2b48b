export const loadDrawings = () => require('./drawings');
