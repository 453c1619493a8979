import { labelledDaySuite } from '../labelledDays';

export default labelledDaySuite('good', 0.6);
