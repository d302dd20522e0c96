export function WeatherSection(): null {
  return null;
}
