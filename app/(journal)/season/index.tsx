export { SeasonScreen as default } from '../../../src/screens/season/SeasonScreen';
