export type ScreenReader = {
  /** Speaks `message` when VoiceOver or TalkBack is on. */
  announce(message: string): void;
};
