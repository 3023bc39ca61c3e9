import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** Asks for the permission if needed. Returns null if it is denied. */
export async function requestPosition(): Promise<{ lat: number; lon: number } | null> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
  return { lat: coords.latitude, lon: coords.longitude };
}
