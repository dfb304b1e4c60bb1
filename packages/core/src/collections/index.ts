export { splitIntoChunks } from './split-into-chunks';
