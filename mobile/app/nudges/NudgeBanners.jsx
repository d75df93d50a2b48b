export const NudgeBanners = () => null;
