export const mealPlan = {};
