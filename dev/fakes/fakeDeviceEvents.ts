import type { AppLifecycle } from '../../src/services/appLifecycle';
import type { Connectivity } from '../../src/services/connectivity';

type Listener = (value: boolean) => void;

class ObservableBoolean {
  value = true;
  private readonly listeners = new Set<Listener>();

  onChange(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setValue(value: boolean): void {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  }
}

export class FakeConnectivity extends ObservableBoolean implements Connectivity {
  override onChange(listener: Listener): () => void {
    listener(this.value);
    return super.onChange(listener);
  }
}

export class FakeAppLifecycle extends ObservableBoolean implements AppLifecycle {
  isForeground(): boolean {
    return this.value;
  }
}
