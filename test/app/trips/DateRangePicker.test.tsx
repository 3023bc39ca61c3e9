import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateRangePicker } from '../../../app/components/Calendar/DateRangePicker';
import type { DayRange } from '../../../domain/days';

const RANGE = { startDate: '2020-06-10', endDate: '2020-06-20' };

/** Returns the `onChange` mock. */
async function pressDay(endpoint: keyof DayRange, dayOfMonth: string) {
  const onChange = jest.fn();
  render(
    <DateRangePicker
      value={RANGE}
      minDate="2020-06-03"
      initialEndpoint={endpoint}
      onChange={onChange}
    />,
  );
  fireEvent.press(await screen.findByLabelText(dayOfMonth));
  return onChange;
}

describe('DateRangePicker', () => {
  test('a start date before the end keeps the end', async () => {
    expect(await pressDay('startDate', '15')).toHaveBeenCalledWith({
      ...RANGE,
      startDate: '2020-06-15',
    });
  });

  test('a start date after the end clears the end', async () => {
    expect(await pressDay('startDate', '25')).toHaveBeenCalledWith({
      startDate: '2020-06-25',
      endDate: '',
    });
  });

  test('an end date can equal the start date', async () => {
    expect(await pressDay('endDate', '10')).toHaveBeenCalledWith({
      ...RANGE,
      endDate: '2020-06-10',
    });
  });

  test('an end date before the start date is not swapped with it', async () => {
    expect(await pressDay('endDate', '5')).toHaveBeenCalledWith({
      ...RANGE,
      endDate: '2020-06-05',
    });
  });

  test('the press after a start date sets the end date', async () => {
    const onChange = await pressDay('startDate', '10');

    fireEvent.press(await screen.findByLabelText('25'));

    expect(onChange).toHaveBeenLastCalledWith({ ...RANGE, endDate: '2020-06-25' });
  });

  test('the month after December is January of the next year', async () => {
    const onChange = jest.fn();
    render(
      <DateRangePicker
        value={{ startDate: '', endDate: '' }}
        minDate="2020-12-15"
        onChange={onChange}
      />,
    );

    fireEvent.press(await screen.findByLabelText('Next month'));
    fireEvent.press(await screen.findByLabelText('20'));

    expect(onChange).toHaveBeenCalledWith({ startDate: '2021-01-20', endDate: '' });
  });

  test('a day before minDate is disabled', async () => {
    expect(await pressDay('startDate', '2')).not.toHaveBeenCalled();
  });
});
