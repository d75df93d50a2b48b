export const RunwayCard = () => null;
