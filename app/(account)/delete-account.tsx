export { DeleteAccountScreen as default } from '../../src/screens/delete-account/DeleteAccountScreen';
