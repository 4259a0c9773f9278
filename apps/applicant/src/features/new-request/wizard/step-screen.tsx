import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftActions, useDraftValue, useHasUnsavedChanges } from '../../../data';
import type { Navigation } from '../../../navigation/routes';
import { stepsByRoute } from '../../../navigation/wizard-routes';
import { Notice } from '../../../ui/notice';
import type { PageProps } from '../../../ui/page';
import { Screen } from '../../../ui/screen';
import { ClosedWindowNotice } from './closed-window-notice';
import { StepIndicator } from './step-indicator';
import { useStepNavigation } from './use-step-navigation';

type StepScreenProps = Pick<PageProps, 'title' | 'introduction' | 'footer' | 'children'>;

/** A screen of the wizard. It records its step, so that the draft resumes there. */
export function StepScreen({ children, ...props }: StepScreenProps): ReactNode {
  const { t } = useTranslation('newRequest');
  const navigation = useNavigation<Navigation>();
  const { routeName, isFromReview, goBack } = useStepNavigation();
  const { saveStep } = useDraftActions();
  const hasDraft = useDraftValue((draft) => draft !== null);
  const isFrozen = useDraftValue((draft) => draft?.isSubmissionPending);
  const hasUnsavedChanges = useHasUnsavedChanges();
  const step = stepsByRoute[routeName];

  useFocusEffect(
    useCallback(() => {
      // A draft whose submission has no answer yet cannot change, so only Review may show.
      if (isFrozen && step !== 'review') navigation.popTo('Review');
      else if (hasDraft && !isFrozen && !isFromReview) saveStep(step);
    }, [hasDraft, isFrozen, isFromReview, navigation, saveStep, step]),
  );

  return (
    <Screen
      {...props}
      overline={<StepIndicator step={step} isSaved={hasDraft && !hasUnsavedChanges} />}
      action={{ label: t('exit'), onPress: () => navigation.popTo('Home') }}
      onBack={isFrozen ? () => navigation.popTo('Home') : goBack}
    >
      {hasUnsavedChanges && (
        <Notice tone="warning" title={t('unsaved.title')} message={t('unsaved.message')} />
      )}
      {step !== 'modality' && <ClosedWindowNotice isOnReview={step === 'review'} />}
      {children}
    </Screen>
  );
}
