import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePendingLink } from '../data';
import { CancelScreen } from '../features/cancel/cancel-screen';
import { EditRequestScreen } from '../features/edit-request/edit-request-screen';
import { HomeScreen } from '../features/home/home-screen';
import { AddressScreen } from '../features/new-request/address-screen';
import { CardDetailsScreen } from '../features/new-request/card-details-screen';
import { CardPhotosScreen } from '../features/new-request/card-photos-screen';
import { ConfirmationScreen } from '../features/new-request/confirmation-screen';
import { DocumentsScreen } from '../features/new-request/documents-screen';
import { ModalityScreen } from '../features/new-request/modality-screen';
import { PersonalDataScreen } from '../features/new-request/personal-data-screen';
import { ReviewScreen } from '../features/new-request/review/review-screen';
import { DraftGuard } from '../features/new-request/wizard/draft-guard';
import { ObservationsScreen } from '../features/observations/observations-screen';
import { RequestDetailScreen } from '../features/request-detail/request-detail-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { Stack, type Navigation } from './routes';

const linkRoutes = {
  detail: 'RequestDetail',
  observations: 'Observations',
  edit: 'EditRequest',
} as const;

export function SignedInStack(): ReactNode {
  const navigation = useNavigation<Navigation>();
  usePendingLink(({ screen, requestId }) =>
    navigation.navigate(linkRoutes[screen], { id: requestId }, { pop: true }),
  );

  return (
    <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Modality" component={ModalityScreen} />
      <Stack.Group screenLayout={({ children }) => <DraftGuard>{children}</DraftGuard>}>
        <Stack.Screen name="CardPhotos" component={CardPhotosScreen} />
        <Stack.Screen name="CardDetails" component={CardDetailsScreen} />
        <Stack.Screen name="PersonalData" component={PersonalDataScreen} />
        <Stack.Screen name="Address" component={AddressScreen} />
        <Stack.Screen name="Documents" component={DocumentsScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
      </Stack.Group>
      <Stack.Screen name="Confirmation" component={ConfirmationScreen} />
      <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
      <Stack.Screen name="Observations" component={ObservationsScreen} />
      <Stack.Screen name="EditRequest" component={EditRequestScreen} />
      <Stack.Screen name="CancelRequest" component={CancelScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
