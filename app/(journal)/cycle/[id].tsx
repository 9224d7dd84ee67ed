export { CycleScreen as default } from '../../../src/screens/cycles/CycleScreen';
