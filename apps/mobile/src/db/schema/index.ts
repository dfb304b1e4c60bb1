export * from './dlqi';
export * from './entries';
export * from './key-value';
export * from './notes';
export * from './photos';
export * from './profile';
export * from './programs';
export * from './treatments';
