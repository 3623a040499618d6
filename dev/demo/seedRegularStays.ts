import { createId } from '../../domain/core/ids';
import type { DemoHousehold } from './demoHousehold';

const GOING_TEXTS = ['Pyjamas', 'Toothbrush', 'Asthma puffer', 'Swimmers and hat', 'Teddy'];
const PACKED_COUNT = 2;

export async function seedRegularStays({ jo }: DemoHousehold): Promise<void> {
  const stayId = createId();
  await jo.mutate('createRegularStay', {
    id: stayId,
    name: 'Leo at Nan’s',
    frequency: 'Every second weekend',
  });
  for (const [index, text] of GOING_TEXTS.entries()) {
    const id = createId();
    await jo.mutate('createRegularStayItem', { id, stayId, direction: 'going', text });
    await jo.mutate('updateRegularStayItem', { id, checked: index < PACKED_COUNT });
  }
  await jo.mutate('copyGoingItems', { id: stayId });
}
