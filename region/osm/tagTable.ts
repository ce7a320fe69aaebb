import type { Tags } from './osmTypes';

/**
 * Compiles rows of a selector and a result into a lookup. A selector is `key=value|value` or
 * `key=*`. The first matching row wins, and the value `no` never matches.
 */
export function createTagLookup<Result>(
  rows: [selector: string, result: Result][],
): (tags: Tags) => Result | undefined {
  const rowIndexes = new Map<string, Map<string, number>>();
  rows.forEach(([selector], rowIndex) => {
    const [key = '', values = ''] = selector.split('=');
    const rowIndexByValue = rowIndexes.get(key) ?? new Map<string, number>();
    for (const value of values.split('|')) rowIndexByValue.set(value, rowIndex);
    rowIndexes.set(key, rowIndexByValue);
  });

  return (tags) => {
    let firstRowIndex = rows.length;
    for (const [key, value = 'no'] of Object.entries(tags)) {
      const rowIndexByValue = rowIndexes.get(key);
      if (!rowIndexByValue || value === 'no') continue;
      const rowIndex = rowIndexByValue.get(value) ?? rowIndexByValue.get('*') ?? rows.length;
      firstRowIndex = Math.min(firstRowIndex, rowIndex);
    }
    return rows[firstRowIndex]?.[1];
  };
}
