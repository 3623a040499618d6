import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { FAKE_POSITION } from '../../../../dev/fakes/fakeGeolocation';
import { ignoreEvent, LONG_NAMED_PERSON } from '../../../../dev/storybook/fixtures';
import { SafetyView } from './SafetyScreen.view';

const FIX = { ...FAKE_POSITION, measuredAt: '2027-01-10T22:00:00.000Z' };
const CONTACT = {
  recordId: 'contact',
  name: 'Margaret Taylor',
  description: 'Nan',
  phoneNumber: '0491 570 156',
};

export default {
  title: 'Safety/Screen',
  component: SafetyView,
  args: {
    country: 'AU',
    isAbroad: false,
    contacts: [CONTACT],
    location: { status: 'current', fix: FIX },
    now: new Date(FIX.measuredAt),
    onCountryChange: ignoreEvent,
    onDial: ignoreEvent,
    onCopy: ignoreEvent,
    onOpenUrl: ignoreEvent,
    onOpenSettings: ignoreEvent,
  },
} satisfies Meta<typeof SafetyView>;

type Story = StoryObj<typeof SafetyView>;

export const Located: Story = {};
export const Searching: Story = { args: { location: { status: 'searching' }, contacts: [] } };
export const LastKnown: Story = {
  args: { location: { status: 'lastKnown', fix: FIX }, now: new Date('2027-01-11T01:10:00Z') },
};
export const NotFound: Story = { args: { location: { status: 'notFound' } } };
export const PermissionDenied: Story = { args: { location: { status: 'off' } } };
export const Abroad: Story = {
  args: { country: 'JP', isAbroad: true },
  parameters: { mode: 'travel' },
};
export const UnlistedCountry: Story = { args: { country: 'other', isAbroad: true } };
export const LongText: Story = {
  args: {
    location: { status: 'searching' },
    contacts: [{ ...CONTACT, name: LONG_NAMED_PERSON.displayName }],
  },
};
export const SignedOut: Story = { args: { contacts: [] }, parameters: { isSignedOut: true } };
export const OfflineAndReadOnly: Story = { parameters: { isOffline: true, isReadOnly: true } };
