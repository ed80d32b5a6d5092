import type * as Library from 'expo-location';
import { ask, locationObject, nativeError, permissionResponse } from '../native';
import { phone } from '../state';

export const Accuracy: Pick<typeof Library.Accuracy, 'High'> = { High: 4 };

function requireAccess() {
  if (phone.location.consent.status !== 'granted') throw nativeError('ERR_LOCATION_UNAUTHORIZED');
  if (!phone.location.switchedOn) throw nativeError('ERR_LOCATION_SERVICES_DISABLED');
}

export const getForegroundPermissionsAsync: typeof Library.getForegroundPermissionsAsync =
  async () => permissionResponse(phone.location.consent);

export const requestForegroundPermissionsAsync: typeof Library.requestForegroundPermissionsAsync =
  async () => ask(phone.location.consent);

export const hasServicesEnabledAsync: typeof Library.hasServicesEnabledAsync = async () =>
  phone.location.switchedOn;

export const getCurrentPositionAsync: typeof Library.getCurrentPositionAsync = async () => {
  requireAccess();
  const { point } = phone.location;
  return point ? locationObject(point) : new Promise(() => {});
};

export const startLocationUpdatesAsync: typeof Library.startLocationUpdatesAsync = async (
  task,
  options,
) => {
  requireAccess();
  phone.location.updates.set(task, options);
};

export const hasStartedLocationUpdatesAsync: typeof Library.hasStartedLocationUpdatesAsync = async (
  task,
) => phone.location.updates.has(task);

export const stopLocationUpdatesAsync: typeof Library.stopLocationUpdatesAsync = async (task) => {
  if (!phone.location.updates.delete(task)) throw nativeError('E_TASK_NOT_FOUND');
};
