export const CheckInCard = () => null;
