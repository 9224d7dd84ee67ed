export { ResumeDraftScreen as default } from '../../../src/screens/record-form/RecordFormScreens';
