import { workedChartSuite } from '../workedCharts';

export default workedChartSuite('strength', 0.8, ({ strength }) => strength.verdict);
