import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from '../../src/services/device/AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { open } = DateTimePickerAndroid;
const props = {
  title: 'Deadline',
  value: '2027-01-08',
  onPick: jest.fn(),
  onDismiss: jest.fn(),
};
const dialog = () => open.mock.lastCall[0];

beforeEach(() => {
  render(<AndroidDatePicker {...props} />);
});

it('opens at local noon on the given day', () => {
  expect(dialog().value).toEqual(new Date('2027-01-08T12:00'));
});

it('opens only once, however often it is drawn', () => {
  screen.rerender(<AndroidDatePicker {...props} onPick={() => {}} />);
  expect(open).toHaveBeenCalledTimes(1);
});

it('picks the local day', () => {
  dialog().onValueChange({}, new Date('2027-06-01T00:15'));
  expect(props.onPick).toHaveBeenCalledWith('2027-06-01');
});

it('closes after an error, so that it can be opened again', () => {
  dialog().onError(new Error('No activity'));
  expect(props.onDismiss).toHaveBeenCalled();
});
