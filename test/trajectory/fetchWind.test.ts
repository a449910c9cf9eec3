import { observedWindSource } from '@/device/observedWind';
import { fetchWind } from '@/trajectory/fetchWind';

import { WIND_STAND_INS } from '../support/windStandIn';

const POSITION = { lat: 28.7, lon: -88.4 };
const isOnline = async () => true;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('gets no wind from the shipped source', async () => {
  expect(await fetchWind({ isOnline, wind: observedWindSource }, POSITION)).toBe('unavailable');
});

it('does not call the source when offline', async () => {
  const getWind = jest.fn();
  expect(await fetchWind({ isOnline: async () => false, wind: { getWind } }, POSITION)).toBe(
    'offline',
  );
  expect(getWind).not.toHaveBeenCalled();
});

it('treats an impossible wind as unavailable', async () => {
  const wind = { getWind: async () => ({ speedKn: NaN, fromDeg: 10 }) };
  expect(await fetchWind({ isOnline, wind }, POSITION)).toBe('unavailable');
});

it.each([
  ['source', { isOnline, wind: WIND_STAND_INS.hangs }],
  [
    'connectivity check',
    { isOnline: () => new Promise<boolean>(() => undefined), wind: WIND_STAND_INS.fixed },
  ],
])('treats a %s that takes 10 s as offline', async (_name, services) => {
  const onResponse = jest.fn();
  void fetchWind(services, POSITION).then(onResponse);
  await jest.advanceTimersByTimeAsync(9999);
  expect(onResponse).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalledWith('offline');
});
