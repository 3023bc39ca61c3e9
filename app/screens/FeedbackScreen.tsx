import { Screen } from '../components/Common/Screen';

export function FeedbackScreen() {
  return <Screen title="Feedback">{null}</Screen>;
}
