/**
 * Returns the number of insertions, deletions, substitutions and adjacent transpositions that turn
 * `source` into `target` (optimal string alignment distance), or Infinity if it exceeds `maxEditCount`.
 */
export function countEdits(source: string, target: string, maxEditCount: number): number {
  if (Math.abs(source.length - target.length) > maxEditCount) return Infinity;

  // Each character that `target` lacks costs an edit. This rejects most pairs before any recursion.
  let missingCount = 0;
  for (let index = 0; index < source.length; index += 1) {
    if (!target.includes(source.charAt(index))) missingCount += 1;
    if (missingCount > maxEditCount) return Infinity;
  }

  let index = 0;
  while (index < source.length && source[index] === target[index]) index += 1;
  if (index === source.length && index === target.length) return 0;
  if (maxEditCount === 0) return Infinity;

  const countRemainingEdits = (sourceOffset: number, targetOffset: number): number =>
    countEdits(source.slice(index + sourceOffset), target.slice(index + targetOffset), maxEditCount - 1);
  const isTransposition = source[index] === target[index + 1] && source[index + 1] === target[index];

  return (
    1 +
    Math.min(
      countRemainingEdits(1, 1),
      countRemainingEdits(1, 0),
      countRemainingEdits(0, 1),
      isTransposition ? countRemainingEdits(2, 2) : Infinity,
    )
  );
}
