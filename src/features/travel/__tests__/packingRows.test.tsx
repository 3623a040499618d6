import { renderAsync, screen } from '@testing-library/react-native';
import { StoryShell } from '../../../../dev/storybook/StoryShell';
import { ChecklistRow } from '../../../components';
import tripDetailStories from '../screens/TripDetail.stories';
import { TripDetailView } from '../screens/TripDetailScreen.view';

const { args } = tripDetailStories;

function buildScreen(packingItems) {
  return (
    <StoryShell mode="travel">
      <TripDetailView {...args} content={{ ...args.content, packingItems }} />
    </StoryShell>
  );
}

/** A row that renders again passes a new props object to its `ChecklistRow`. */
function listRowProps() {
  return screen.UNSAFE_getAllByType(ChecklistRow).map(row => row.props);
}

it('renders only the ticked row again', async () => {
  const { packingItems } = args.content;
  await renderAsync(buildScreen(packingItems));
  const previousProps = listRowProps();
  await screen.rerenderAsync(
    buildScreen(
      packingItems.map(item =>
        item.text === 'Toilet chemicals' ? { ...item, packed: true } : item,
      ),
    ),
  );
  // The list can have mounted further rows in the meantime.
  const nextProps = listRowProps().slice(0, previousProps.length);
  expect(nextProps.filter(props => !previousProps.includes(props))).toMatchObject([
    { title: 'Toilet chemicals', isChecked: true },
  ]);
});
