export { NewCycleScreen as default } from '../../../src/screens/cycles/NewCycleScreen';
