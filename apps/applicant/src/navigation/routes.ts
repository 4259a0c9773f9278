import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** With `from: 'review'`, a step returns straight to Review. */
type StepParams = { from?: 'review' } | undefined;

interface RequestParams {
  id: string;
}

export type Routes = {
  Welcome: undefined;
  SignIn: undefined;
  Home: undefined;
  Modality: StepParams;
  CardPhotos: StepParams;
  CardDetails: StepParams;
  PersonalData: StepParams;
  Address: StepParams;
  Documents: StepParams;
  Review: StepParams;
  Confirmation: RequestParams;
  RequestDetail: RequestParams;
  Observations: RequestParams;
  EditRequest: RequestParams;
  CancelRequest: RequestParams;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;

export const Stack = createNativeStackNavigator<Routes>();
