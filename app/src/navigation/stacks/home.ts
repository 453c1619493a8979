import { Home } from '../../screens/home/Home';
import { Archive } from '../../screens/people/Archive';
import { PersonEditor } from '../../screens/people/PersonEditor';
import { PersonPage } from '../../screens/people/PersonPage';
import { requireAccount } from '../guards/requireAccount';
import type { ScreenTable } from '../routes';

export const HOME_STACK: ScreenTable = { Home: requireAccount(Home), Archive: requireAccount(Archive) };

export const HOME_SCREENS: ScreenTable = {
  Person: requireAccount(PersonPage),
  PersonEditor: requireAccount(PersonEditor),
};
