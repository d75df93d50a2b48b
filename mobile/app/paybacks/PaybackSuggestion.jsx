export const PaybackSuggestion = () => null;
