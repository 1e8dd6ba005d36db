import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { ConfirmDialog } from './Overlay';

function answerInEveryWay(props) {
  const answers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const wording = { title: 'Sure?', message: 'It is for good.', confirmLabel: 'Delete' };
  renderScreen(<ConfirmDialog isOpen {...wording} {...answers} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  fireEvent(screen.getByTestId('scrim'), 'responderRelease', { preventDefault() {} });
  fireEvent(screen.getByText('Sure?'), 'requestClose');
  return [answers.onConfirm.mock.calls.length, answers.onCancel.mock.calls.length];
}

it('confirms by its button, and cancels by the other, by a tap beside it and by Back', () => {
  expect(answerInEveryWay({ error: 'It failed.' })).toEqual([1, 3]);
  expect(screen.getByRole('alert')).toHaveTextContent('It failed.');
});

it('takes no answer while it is busy', () => {
  expect(answerInEveryWay({ isBusy: true })).toEqual([0, 0]);
});
