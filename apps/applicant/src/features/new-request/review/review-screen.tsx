import {
  describeTarget,
  fieldSections,
  findWarnings,
  isAbroad,
  isDocumentKind,
  wording,
} from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tidyDraftFields, useAttachedKinds, useDraft } from '../../../data';
import { sectionPaths } from '../../../forms/field-paths';
import { FieldSummary } from '../../../forms/field-summary';
import { useLanguage } from '../../../locales/use-language';
import type { ScreenProps } from '../../../navigation/routes';
import { Band } from '../../../ui/frames';
import { ActionRow } from '../../../ui/list-rows';
import { Notice } from '../../../ui/notice';
import { RuledList } from '../../../ui/ruled-list';
import { Text } from '../../../ui/text';
import { useWizardTerms } from '../wizard/draft-guard';
import { StepScreen } from '../wizard/step-screen';
import { cardKinds, getTargetRoute, sectionRoutes, supportingKinds } from '../wizard/target-routes';
import { AttachmentSummary } from './attachment-summary';
import { findDraftErrors } from './find-draft-errors';
import { ReviewSection } from './review-section';
import { SubmitControls } from './submit-controls';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation(['newRequest', 'fields', 'documents']);
  const locale = useLanguage();
  const terms = useWizardTerms();
  const draft = useDraft();
  const attachedKinds = useAttachedKinds(terms.requestId);
  if (!draft) return null;

  const { modality } = terms;
  const fields = tidyDraftFields(draft.fields);
  const warnings = findWarnings(fields);
  const errors = findDraftErrors(draft, attachedKinds, terms);
  const missingItems = errors.map(({ path }) => describeTarget(path, modality, locale));

  const footer = (
    <>
      <Band>
        <Text variant="heading" headingLevel={2}>
          {t('review.declaration.title')}
        </Text>
        <Text>
          {isAbroad(modality) ? t('review.declaration.abroad') : t('review.declaration.domestic')}
        </Text>
      </Band>
      <SubmitControls missingItems={missingItems} isPending={draft.isSubmissionPending} />
    </>
  );

  return (
    <StepScreen
      title={t('review.title')}
      introduction={
        draft.isSubmissionPending ? t('review.awaitingAnswer') : t('review.introduction')
      }
      footer={footer}
    >
      {errors.length > 0 && (
        <Notice tone="danger" title={t('review.problems')}>
          <RuledList>
            {errors.map(({ path, code, count = 0 }) => (
              <ActionRow
                key={path}
                label={describeTarget(path, modality, locale)}
                description={
                  isDocumentKind(path)
                    ? t('documents:states.missing')
                    : t(`fields:errors.${code}`, { count })
                }
                onPress={() => navigation.push(getTargetRoute(path), { from: 'review' })}
              />
            ))}
          </RuledList>
        </Notice>
      )}
      <ReviewSection title={t('review.sections.modality')} route="Modality">
        <Text>{wording[locale].modalities[modality]}</Text>
      </ReviewSection>
      {fieldSections.map((section) => (
        <ReviewSection
          key={section}
          title={t(`review.sections.${section}`)}
          route={sectionRoutes[section]}
        >
          <FieldSummary fields={fields} paths={sectionPaths[section]} warnings={warnings} />
        </ReviewSection>
      ))}
      <ReviewSection title={t('review.sections.cardPhotos')} route="CardPhotos">
        <AttachmentSummary kinds={cardKinds} />
      </ReviewSection>
      <ReviewSection title={t('review.sections.documents')} route="Documents">
        <AttachmentSummary kinds={supportingKinds} />
      </ReviewSection>
    </StepScreen>
  );
}
