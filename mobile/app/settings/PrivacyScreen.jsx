export const PrivacyScreen = () => null;
