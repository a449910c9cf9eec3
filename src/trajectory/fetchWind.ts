import type { ObservedWind, Services } from '@/device/services';
import { wrapDirection } from '@/measure/direction';
import { isWithinLimits } from '@/measure/limits';
import type { Position } from '@/measure/position';

import { SPEED_LIMITS } from './schema';

const TIMEOUT_MS = 10_000;

export type WindResponse = ObservedWind | 'offline' | 'unavailable' | 'positionMissing';

type WindServices = Pick<Services, 'isOnline' | 'wind'>;

async function requestWind(
  services: WindServices,
  position: Position | null,
): Promise<WindResponse> {
  if (!(await services.isOnline())) return 'offline';
  if (!position) return 'positionMissing';
  const wind = await services.wind.getWind(position.lat, position.lon);
  if (wind === 'unavailable') return wind;
  const isValid =
    isWithinLimits(wind.speedKn, SPEED_LIMITS) &&
    isWithinLimits(wind.fromDeg, { min: 0, max: 360 });
  return isValid
    ? { speedKn: wind.speedKn, fromDeg: wrapDirection(Math.round(wind.fromDeg)) }
    : 'unavailable';
}

/** Never rejects. The timeout includes the connectivity check, which can take 5 s on iOS. */
export async function fetchWind(
  services: WindServices,
  position: Position | null,
): Promise<WindResponse> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<WindResponse>((resolve) => {
    timer = setTimeout(() => resolve('offline'), TIMEOUT_MS);
  });
  try {
    return await Promise.race([requestWind(services, position), timeout]);
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
