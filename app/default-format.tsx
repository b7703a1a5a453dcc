export { DefaultFormatSheet as default } from '../components/copy/DefaultFormatSheet';
