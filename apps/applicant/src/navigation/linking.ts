import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

const basePath = process.env.EXPO_BASE_URL ?? '';

/** Mirrors the stack in the browser's address bar. On phones, links come through `usePendingLink`. */
function createLinking(
  config: NonNullable<LinkingOptions<Routes>['config']>,
): LinkingOptions<Routes> {
  return {
    prefixes: [],
    config: { ...config, path: basePath },
    // The default drops the slash of `/app/`, which would leave the scope of the service worker.
    getPathFromState: (state) => basePath + getPathFromState(state, config),
  };
}

export const signedOutLinking = createLinking({
  screens: { Welcome: 'welcome', SignIn: 'sign-in' },
});

export const signedInLinking = createLinking({
  initialRouteName: 'Home',
  screens: {
    Home: '',
    Modality: 'new/modality',
    CardPhotos: 'new/card',
    CardDetails: 'new/card/details',
    PersonalData: 'new/personal-data',
    Address: 'new/address',
    Documents: 'new/documents',
    Review: 'new/review',
    Confirmation: 'requests/:id/confirmation',
    RequestDetail: 'requests/:id',
    Observations: 'requests/:id/observations',
    EditRequest: 'requests/:id/edit',
    CancelRequest: 'requests/:id/cancel',
    Settings: 'settings',
  },
});
