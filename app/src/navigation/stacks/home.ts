import { Home } from '../../screens/home/Home';
import type { ScreenTable } from '../routes';

export const HOME_STACK: ScreenTable = { Home };

export const HOME_SCREENS: ScreenTable = {};
