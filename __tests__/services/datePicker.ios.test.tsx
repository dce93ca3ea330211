import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { IosDatePicker } from '../../src/services/device/IosDatePicker';
import { tap } from '../../test/user';

const onPick = jest.fn();

beforeEach(() => {
  render(
    <IosDatePicker
      title="Deadline"
      value="2027-01-08"
      onPick={onPick}
      onDismiss={() => {}}
    />,
  );
});

const turnTo = time =>
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date(time),
  );

it('picks the date shown, even when it was never touched', async () => {
  await tap('Done');
  expect(onPick).toHaveBeenCalledWith('2027-01-08');
});

it('picks the local day', async () => {
  turnTo('2027-06-01T00:15');
  await tap('Done');
  expect(onPick).toHaveBeenCalledWith('2027-06-01');
});

it('picks nothing when cancelled', async () => {
  turnTo('2027-06-01T12:00');
  await tap('Cancel');
  expect(onPick).not.toHaveBeenCalled();
});
