import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen requires the name `Spec`, the file name prefix `Native` and a default export.
export interface Spec extends TurboModule {
  scheduleReminder(
    reminderId: string,
    epochMs: number,
    title: string,
    body: string,
    important: boolean,
    payload: string,
  ): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  cancelAllReminders(): Promise<void>;
  /** Resolves with the payload of the latest tapped reminder, once. `onTap` follows the first call. */
  takeTappedPayload(): Promise<string | null>;
  readonly onTap: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeReminders');
