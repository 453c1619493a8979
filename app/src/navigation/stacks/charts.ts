import { ChartDetail } from '../../screens/charts/ChartDetail';
import { Charts } from '../../screens/charts/Charts';
import { NatalChart } from '../../screens/charts/NatalChart';
import { NewChart } from '../../screens/charts/NewChart';
import { FengShui } from '../../screens/fengshui/FengShui';
import { requireAccount } from '../guards/requireAccount';
import type { ScreenTable } from '../routes';

export const CHARTS_STACK: ScreenTable = { Charts: requireAccount(Charts) };

export const CHARTS_SCREENS: ScreenTable = {
  NewChart: requireAccount(NewChart),
  ChartDetail: requireAccount(ChartDetail),
  NatalChart: requireAccount(NatalChart),
  FengShui: requireAccount(FengShui),
};
