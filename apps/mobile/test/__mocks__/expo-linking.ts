export const openURL = jest.fn(async () => true);
export const openSettings = jest.fn(async () => {});

// The router calls these.
export const createURL = (path: string) => `psolace://${path}`;
export const getLinkingURL = () => null;
export const getInitialURL = async () => null;
export const addEventListener = () => ({ remove() {} });
