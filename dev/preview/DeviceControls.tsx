import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { BILLING_OUTCOMES } from '../fakes/fakeBilling';
import { LOCATION_OUTCOMES } from '../fakes/fakeGeolocation';
import type { PreviewPhone } from './previewPhone';
import { ReminderControls } from './ReminderControls';

interface ChoiceControlProps<Value extends string> {
  title: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceControl<Value extends string>({
  title,
  options,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {options.map(option => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {option}
        </button>
      ))}
    </section>
  );
}

export function DeviceControls({ phone: { device } }: { phone: PreviewPhone }): ReactElement {
  const state = useStore(device);
  return (
    <>
      <ChoiceControl
        title="Connectivity"
        options={['online', 'offline']}
        value={state.isOnline ? 'online' : 'offline'}
        onChange={value => device.setState({ isOnline: value === 'online' })}
      />
      <ChoiceControl
        title="Result of the next purchase or restore"
        options={BILLING_OUTCOMES}
        value={state.billingOutcome}
        onChange={billingOutcome => device.setState({ billingOutcome })}
      />
      <ChoiceControl
        title="Camera access"
        options={['allowed', 'denied']}
        value={state.isCameraAllowed ? 'allowed' : 'denied'}
        onChange={value => device.setState({ isCameraAllowed: value === 'allowed' })}
      />
      <ChoiceControl
        title="Location"
        options={LOCATION_OUTCOMES}
        value={state.locationOutcome}
        onChange={locationOutcome => device.setState({ locationOutcome })}
      />
      <ChoiceControl
        title="Notification permission"
        options={['undetermined', 'granted', 'denied']}
        value={state.pushPermission}
        onChange={pushPermission => device.setState({ pushPermission })}
      />
      <ChoiceControl
        title="Exact alarms on Android"
        options={['allowed', 'denied']}
        value={state.areExactAlarmsAllowed ? 'allowed' : 'denied'}
        onChange={value => device.setState({ areExactAlarmsAllowed: value === 'allowed' })}
      />
      <ReminderControls device={device} />
      <section>
        <h2>Latest call to the system</h2>
        <p>{state.systemCalls.at(-1) ?? 'None yet.'}</p>
      </section>
    </>
  );
}
