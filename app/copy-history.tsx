export { CopyHistoryScreen as default } from '../components/copy/CopyHistoryScreen';
