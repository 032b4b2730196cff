/** Incoming `ashwat://` URLs. */
export type Links = {
  getLaunchUrl(): Promise<string | null>;
  /** Calls `listener` with each URL opened while the app runs. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
};
