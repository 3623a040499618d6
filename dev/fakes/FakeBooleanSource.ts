import type { AppLifecycle } from '../../src/services/appLifecycle';
import type { Connectivity } from '../../src/services/connectivity';

/** Stands in for a service that reports one boolean: online, or in the foreground. */
export class FakeBooleanSource implements Connectivity, AppLifecycle {
  value = true;
  private readonly listeners = new Set<(value: boolean) => void>();

  readonly isForeground = (): boolean => this.value;

  readonly onChange = (listener: (value: boolean) => void): (() => void) => {
    this.listeners.add(listener);
    listener(this.value);
    return () => this.listeners.delete(listener);
  };

  setValue(value: boolean): void {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  }
}
