import { observer } from 'mobx-react-lite';
import { NewChartView } from './NewChart.view';
import { useNewChart } from './useNewChart';

export const NewChart = observer(function NewChart() {
  return <NewChartView {...useNewChart()} />;
});
