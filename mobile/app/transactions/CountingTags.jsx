export const CountingTags = () => null;
