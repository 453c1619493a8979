import { writeTable } from '../writeTable';
import { intentExamples, referralExamples } from './examples';
import { train } from './train';

writeTable('packages/guide/src/safety/weights.generated.json', train(referralExamples(), 45_000));
writeTable('packages/guide/src/understanding/weights.generated.json', train(intentExamples(), 30_000));
