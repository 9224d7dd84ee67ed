export { NotFoundScreen as default } from '../src/screens/fallback/NotFoundScreen';
