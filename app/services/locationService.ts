import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { PermissionState } from './Notifier';

export async function getLocationPermission(): Promise<PermissionState> {
  return (await getForegroundPermissionsAsync()).status;
}

export async function requestLocationPermission(): Promise<boolean> {
  return (await requestForegroundPermissionsAsync()).granted;
}

/** Asks for the permission if needed. Returns null if it is denied. */
export async function requestPosition(): Promise<{ lat: number; lon: number } | null> {
  if (!(await requestLocationPermission())) return null;
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
  return { lat: coords.latitude, lon: coords.longitude };
}
