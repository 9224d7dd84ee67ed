export { NewRecordScreen as default } from '../../../../src/screens/record-form/RecordFormScreens';
