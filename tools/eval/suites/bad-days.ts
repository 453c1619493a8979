import { labelledDaySuite } from '../labelledDays';

export default labelledDaySuite('bad', 0.99);
