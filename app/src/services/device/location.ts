import * as Location from 'expo-location';

/** Null when the user declines or the device cannot tell. */
export async function currentCoordinates(): Promise<{ latitude: number; longitude: number } | null> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    // A hundredth of a degree is under three seconds of solar time, and does not give a house away.
    return { latitude: Number(coords.latitude.toFixed(2)), longitude: Number(coords.longitude.toFixed(2)) };
  } catch {
    return null;
  }
}
