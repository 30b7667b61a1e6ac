export type RowMaker = (values: unknown[]) => object;

/**
 * Compiles a function that turns a row's values into an object. Both drivers
 * set one property at a time instead, which is a third of the cost of a page.
 */
export function rowMakerFor(columns: { name: string }[]): RowMaker {
  const members = columns.map(
    ({ name }, index) => `${JSON.stringify(name)}: values[${index}]`,
  );
  // eslint-disable-next-line @typescript-eslint/no-implied-eval -- the names come from our own SQL, and are quoted
  return new Function('values', `return { ${members.join()} }`) as RowMaker;
}
