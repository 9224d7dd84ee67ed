export { RestoreScreen as default } from '../../src/screens/backup/RestoreScreen';
