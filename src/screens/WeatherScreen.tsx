// PENDING(weather)
export default function WeatherScreen(): null {
  return null;
}
