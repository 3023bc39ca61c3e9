import type { StackParamList } from './types';

// Types `useNavigation()` and `useRoute()` throughout the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
