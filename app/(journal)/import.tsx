export { ImportScreen as default } from '../../src/screens/spreadsheet/ImportScreen';
