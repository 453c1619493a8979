import { observer } from 'mobx-react-lite';
import { DateSelectionView } from './DateSelection.view';
import { useDateSelection } from './useDateSelection';

export const DateSelection = observer(function DateSelection() {
  return <DateSelectionView {...useDateSelection()} />;
});
