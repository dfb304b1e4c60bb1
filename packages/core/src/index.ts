// For tools and benchmarks. The app imports each area by its subpath, to load it lazily.
export * from './backup';
export * from './calendar';
export * from './charts';
export * from './dates';
export * from './dlqi';
export * from './entries';
export * from './notes';
export * from './overview';
export * from './photos';
export * from './profile';
export * from './programs';
export * from './reminders';
export * from './statistics';
export * from './text';
export * from './treatments';
export * from './triggers';
export * from './zip';
