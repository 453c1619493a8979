import { Compatibility } from '../../screens/readings/compatibility/Compatibility';
import { CompatibilityResult } from '../../screens/readings/compatibility/CompatibilityResult';
import { MultiReading } from '../../screens/readings/multi/MultiReading';
import { MultiResult } from '../../screens/readings/multi/MultiResult';
import { HourCandidates } from '../../screens/readings/rectification/HourCandidates';
import { Rectification } from '../../screens/readings/rectification/Rectification';
import { requireAccount } from '../guards/requireAccount';
import type { ScreenTable } from '../routes';

export const READINGS_SCREENS: ScreenTable = {
  MultiReading: requireAccount(MultiReading),
  MultiResult: requireAccount(MultiResult),
  Compatibility: requireAccount(Compatibility),
  CompatibilityResult: requireAccount(CompatibilityResult),
  Rectification: requireAccount(Rectification),
  HourCandidates: requireAccount(HourCandidates),
};
