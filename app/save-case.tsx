export { SaveCaseSheet as default } from '../components/cases/SaveCaseSheet';
