export const openAuthSessionAsync = jest.fn();
export const openBrowserAsync = jest.fn();
