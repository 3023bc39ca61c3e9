import { Screen } from '../components/Common/Screen';

export function MyTripsScreen() {
  return <Screen title="MyTrips">{null}</Screen>;
}
