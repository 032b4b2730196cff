export type AppStateService = {
  isInForeground(): boolean;
  /** Calls `listener` on each move between foreground and background. Returns the unsubscribe function. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
};
