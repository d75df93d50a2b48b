export const MealPlanCard = () => null;
