import { AppState } from 'react-native';
import type { ObservableFlag } from './device';

export const isForeground: ObservableFlag = {
  get: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', () => listener());
    return () => subscription.remove();
  },
};
