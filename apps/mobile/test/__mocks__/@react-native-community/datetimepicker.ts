export default jest.fn(() => null);

export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn(async () => true) };
