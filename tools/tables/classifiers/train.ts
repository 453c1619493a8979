import { createHash } from 'node:crypto';
import { WEIGHT_UNIT, scaleOf, softmax, type Weights } from '@astrology/guide/classifier';

export interface Example {
  label: string;
  features: string[];
}

const EPOCHS = 15;
const RATE = 0.15;
/** Of 256. Hiding some features at each step makes every one of them learn, and not only the most telling. */
const DROPOUT = 40;

interface Row {
  /** By the label's index. */
  weights: Map<number, number>;
  /** AdaGrad's sum of squared gradients. */
  squares: number;
}

interface Case {
  answer: number;
  rows: Row[];
}

const noise = (seed: string, outputLength: number): Buffer =>
  createHash('shake256', { outputLength }).update(seed).digest();

function learnFrom({ answer, rows }: Case, labels: readonly string[], dice: Buffer): void {
  const shown = rows.filter((_, index) => (dice[index] ?? 0) >= DROPOUT);
  const scale = scaleOf(rows) / (1 - DROPOUT / 256);
  const scores = labels.map(() => 0);
  for (const { weights } of shown)
    weights.forEach((weight, label) => (scores[label] = (scores[label] ?? 0) + scale * weight));
  const errors = softmax(scores).map((odds, label) => odds - Number(label === answer));
  const square = errors.reduce((sum, error) => sum + error ** 2, 0);
  for (const row of shown) {
    const step = RATE / Math.sqrt((row.squares += square));
    row.weights.forEach((weight, label) => row.weights.set(label, weight - step * (errors[label] ?? 0)));
  }
}

function descend(cases: readonly Case[], labels: readonly string[]): void {
  for (let epoch = 0; epoch < EPOCHS; epoch += 1) {
    const shuffled = cases
      .map((each, index) => ({ each, dice: noise(`${epoch} ${index}`, each.rows.length + 4) }))
      .sort((a, b) => a.dice.readUInt32BE() - b.dice.readUInt32BE());
    for (const { each, dice } of shuffled) learnFrom(each, labels, dice.subarray(4));
  }
}

/**
 * Fits a logistic regression, keeps its `size` largest weights so that the app stays small, and fits those again.
 * The same examples always give the same result.
 */
export function train(examples: readonly Example[], size: number): Weights {
  const labels = [...new Set(examples.map(({ label }) => label))].sort();
  const table = new Map<string, Row>();
  for (const feature of new Set(examples.flatMap(({ features }) => features)))
    table.set(feature, { weights: new Map(labels.map((_, label) => [label, 0])), squares: 0.1 });
  const cases = examples.map(({ label, features }) => ({
    answer: labels.indexOf(label),
    rows: features.flatMap((feature) => table.get(feature) ?? []),
  }));

  descend(cases, labels);
  const rows = [...table.values()];
  const sizes = Float64Array.from(rows.flatMap(({ weights }) => [...weights.values()].map(Math.abs)));
  const smallest = sizes.sort().at(-size) ?? 0;
  for (const { weights } of rows)
    weights.forEach((weight, label) => Math.abs(weight) < smallest && weights.delete(label));
  descend(cases, labels);

  const written = [...table].flatMap(([feature, { weights }]) => {
    const kept = [...weights]
      .map(([label, weight]) => [label, Math.round(weight / WEIGHT_UNIT)])
      .filter(([, weight]) => weight);
    return kept.length > 0 ? `${feature}=${kept.join()};` : [];
  });
  return { labels, rows: written.sort().join('') };
}
