export { RecordDetailScreen as default } from '../../../src/screens/record-detail/RecordDetailScreen';
