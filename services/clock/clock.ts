export type Clock = {
  /** Returns the current instant in epoch milliseconds. */
  now(): number;
};
