import Ionicons from '@expo/vector-icons/Ionicons';
import { getOpenPicker, pickDateOrTime } from '@test/date-time-picker';
import { setTimeZone } from '@test/time-zone';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { nativeAdapters } from '@/adapters';
import { AdaptersContext } from '@/hooks/use-adapters';
import { TodayContext } from '@/hooks/use-today';

import { DateField } from './DateField';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

beforeAll(() => Ionicons.loadFont());

function openPicker({ value = '2027-01-05', onChange = jest.fn() } = {}) {
  render(
    <AdaptersContext value={nativeAdapters}>
      <TodayContext value="2027-01-09">
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <DateField
            label="Start"
            value={value}
            minDate="2027-01-02"
            maxDate="2027-01-09"
            onChange={onChange}
          />
        </SafeAreaInsetsContext>
      </TodayContext>
    </AdaptersContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: /^Start/ }));
}

it('reports the local date of the native picker’s value', () => {
  setTimeZone('America/Los_Angeles');
  const onChange = jest.fn();
  openPicker({ onChange });

  pickDateOrTime(new Date('2027-01-03T23:30-08:00'));

  expect(onChange.mock.calls).toEqual([['2027-01-03']]);
});

it('lets the native picker reach the whole of the last date', () => {
  openPicker();

  expect(getOpenPicker().maximumDate).toEqual(new Date('2027-01-09T23:59'));
});

it.each([
  ['2026-12-20', '2027-01-02'],
  ['2027-02-01', '2027-01-09'],
])('opens the native picker for %s on the nearest limit, %s', (value, expectedDate) => {
  openPicker({ value });

  expect(getOpenPicker().value).toEqual(new Date(`${expectedDate}T12:00`));
});
