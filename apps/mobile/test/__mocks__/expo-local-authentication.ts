export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

export const getEnrolledLevelAsync = jest.fn(() => Promise.resolve(SecurityLevel.SECRET));

/** A failure resolves too, with `success: false` and an `error`. */
export const authenticateAsync = jest.fn(() => Promise.resolve({ success: true }));
