export * from 'expo-haptics/src/Haptics.types';

export const notificationAsync = jest.fn(async () => {});
export const impactAsync = jest.fn(async () => {});
export const selectionAsync = jest.fn(async () => {});
