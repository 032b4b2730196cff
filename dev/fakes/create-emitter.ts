export type Emitter<Value> = {
  subscribe(listener: (value: Value) => void): () => void;
  emit(value: Value): void;
  countListeners(): number;
};

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
    countListeners: () => listeners.size,
  };
}
