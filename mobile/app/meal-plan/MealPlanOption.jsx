export const MealPlanOption = () => null;
