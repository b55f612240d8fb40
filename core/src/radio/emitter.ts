import type {Cancel} from './ports';

export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get hasListeners(): boolean {
    return this.listeners.size > 0;
  }

  on(listener: (value: Value) => void): Cancel {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}
