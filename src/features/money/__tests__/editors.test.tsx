import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { JO, MIA, SAM } from '../../../../dev/storybook/fixtures';
import { StoryShell } from '../../../../dev/storybook/StoryShell';
import budgetEditor, { Existing } from '../screens/BudgetEditor.stories';
import paymentEditor, { NewWithdrawal } from '../screens/PaymentEditor.stories';
import transactionEditor, {
  ExactShares,
  NewSharedCost,
} from '../screens/TransactionEditor.stories';

const onSubmit = jest.fn();

beforeEach(() => onSubmit.mockClear());

function renderEditor({ component: Editor, args }, story = {}) {
  render(
    <StoryShell>
      <Editor {...args} {...story.args} onSubmit={onSubmit} />
    </StoryShell>,
  );
}

function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

async function expectValidationError(expectedMessage) {
  pressControl('button', /^Save/);
  expect(await screen.findByText(expectedMessage)).toBeTruthy();
  expect(onSubmit).not.toHaveBeenCalled();
}

it.each([
  ['100000.01', 'Enter $100,000 or less.'],
  ['-4', 'The amount can’t be negative.'],
  ['18,40', /Use a full stop before the cents/],
  ['3.456', 'Use no more than two digits for the cents.'],
  ['1e3', 'Use numbers only, like 45.50.'],
  ['', 'Enter an amount.'],
])('names the cause and saves nothing for the amount %j', async (text, expectedMessage) => {
  renderEditor(transactionEditor);
  enterText('Amount', text);
  await expectValidationError(expectedMessage);
});

describe('$100 split among three', () => {
  beforeEach(() => {
    renderEditor(transactionEditor, NewSharedCost);
    enterText('Amount', '100');
    pressControl('checkbox', 'Mia');
    pressControl('checkbox', 'Jo');
    pressControl('radio', 'Jo');
  });

  it('previews the remainder with the payer', async () => {
    const shares = await screen.findAllByLabelText(/’s share/);
    expect(shares.map(share => share.props['aria-label'])).toEqual([
      'Sam’s share, $33.33',
      'Jo’s share, $33.34',
      'Mia’s share, $33.33',
    ]);
  });

  it('saves the previewed shares', async () => {
    pressControl('button', /^Save/);
    await waitFor(() =>
      expect(onSubmit).toHaveBeenCalledWith(
        expect.objectContaining({
          sharedWith: [SAM.id, MIA.id, JO.id],
          shareCents: [3333, 3333, 3334],
        }),
      ),
    );
  });
});

it('refuses a cost that only its payer shares', async () => {
  renderEditor(transactionEditor, NewSharedCost);
  enterText('Amount', '100');
  await expectValidationError('Choose someone besides the person who paid.');
});

it.each([
  ['39.99', 'The shares need to add up to the amount.'],
  ['4o', 'Use numbers only, like 45.50.'],
])('refuses the exact share %j', async (text, expectedMessage) => {
  renderEditor(transactionEditor, ExactShares);
  enterText('Sam’s share', text);
  await expectValidationError(expectedMessage);
});

it('refuses a withdrawal of more than is saved', async () => {
  renderEditor(paymentEditor, NewWithdrawal);
  enterText('Amount', '2,150.01');
  await expectValidationError('That’s more than has been saved.');
});

it('refuses a budget without a category', async () => {
  renderEditor(budgetEditor);
  await expectValidationError('Add at least one category.');
});

it('refuses a budget that repeats a category', async () => {
  renderEditor(budgetEditor, Existing);
  pressControl('button', 'Rename Fuel');
  enterText('Category name', ' bills');
  await expectValidationError('This budget already has that category.');
});
