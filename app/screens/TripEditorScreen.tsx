import { Screen } from '../components/Common/Screen';

export function TripEditorScreen() {
  return <Screen title="TripEditor">{null}</Screen>;
}
