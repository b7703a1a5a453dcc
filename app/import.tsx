export { ImportSheet as default } from '../components/data/ImportSheet';
