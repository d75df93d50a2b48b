export const TopAdvice = () => null;
