import { Paywall } from '../../screens/account/Paywall';
import { Settings } from '../../screens/account/Settings';
import { requireAccount } from '../guards/requireAccount';
import type { ScreenTable } from '../routes';

export const ACCOUNT_SCREENS: ScreenTable = {
  Settings: requireAccount(Settings),
  Paywall: requireAccount(Paywall),
};
