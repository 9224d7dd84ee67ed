export { EditRecordScreen as default } from '../../../../src/screens/record-form/RecordFormScreens';
