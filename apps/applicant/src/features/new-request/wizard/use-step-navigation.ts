import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { Navigation, Routes } from '../../../navigation/routes';
import { wizardRoutes, type WizardRoute } from '../../../navigation/wizard-routes';

interface StepNavigation {
  routeName: WizardRoute;
  isFromReview: boolean;
  goForward: () => void;
  goBack: () => void;
}

export function useStepNavigation(): StepNavigation {
  const navigation = useNavigation<Navigation>();
  const { name, params } = useRoute<RouteProp<Routes, WizardRoute>>();
  const index = wizardRoutes.indexOf(name);
  const isFromReview = params?.from === 'review';
  return {
    routeName: name,
    isFromReview,
    goForward: () => {
      if (isFromReview) navigation.popTo('Review');
      else navigation.navigate(wizardRoutes[index + 1] ?? 'Review');
    },
    // `popTo` replaces this screen when the previous step is not in the stack, as after resuming.
    goBack: () => navigation.popTo(isFromReview ? 'Review' : (wizardRoutes[index - 1] ?? 'Home')),
  };
}
