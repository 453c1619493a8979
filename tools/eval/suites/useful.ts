import { workedChartSuite } from '../workedCharts';

export default workedChartSuite('useful', 0.55, ({ useful }) => useful.element);
