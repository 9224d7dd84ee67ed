export { HistoryScreen as default } from '../../../src/screens/season/HistoryScreen';
