/** A logistic regression, made by `tools/tables/classifiers`. */
export interface Weights {
  labels: string[];
  /** Sorted rows of `feature=label,weight,label,weight…;`. A label is its index, and a weight is in tenths. */
  rows: string;
}

export const WEIGHT_UNIT = 0.1;

/** A long message has more features, but is not that much surer. */
export const scaleOf = (features: readonly unknown[]): number => (20 / Math.max(features.length, 5)) ** 0.5;

export function softmax(scores: readonly number[]): number[] {
  const top = Math.max(...scores);
  const raised = scores.map((score) => Math.exp(score - top));
  const sum = raised.reduce((total, each) => total + each, 0);
  return raised.map((each) => each / sum);
}

/** The rows are searched as they are, since building a map of them would hold up a phone's first message. */
function rowOf(rows: string, feature: string): number[] {
  const key = `${feature}=`;
  let [low, high] = [0, rows.length];
  while (low < high) {
    const start = rows.lastIndexOf(';', ((low + high) >> 1) - 1) + 1;
    if (rows.slice(start, start + key.length) < key) low = rows.indexOf(';', start) + 1;
    else high = start;
  }
  const row = rows.slice(low, rows.indexOf(';', low));
  return row.startsWith(key) ? row.slice(key.length).split(',').map(Number) : [];
}

/** How likely each label is, the likeliest first. */
export function classify<Label extends string>(
  { labels, rows }: Weights,
  features: readonly string[],
): Map<Label, number> {
  const scores = labels.map(() => 0);
  for (const row of features.map((feature) => rowOf(rows, feature))) {
    for (let at = 0; at < row.length; at += 2) {
      const label = row[at] ?? 0;
      scores[label] = (scores[label] ?? 0) + (row[at + 1] ?? 0);
    }
  }
  const odds = softmax(scores.map((score) => score * WEIGHT_UNIT * scaleOf(features)));
  const labelled = labels.map((label, index) => [label as Label, odds[index] ?? 0] as const);
  return new Map(labelled.sort(([, a], [, b]) => b - a));
}
