import { isDocumentKind } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestActionGuard, type RequestActionProps } from '../../components/request-action-guard';
import { useCorrection } from '../../data';
import { CorrectionFooter } from '../../forms/correction-footer';
import { CorrectionForm } from '../../forms/correction-form';
import { DocumentSlot } from '../../forms/documents/document-slot';
import { orderedPaths } from '../../forms/field-paths';
import { FieldSummary } from '../../forms/field-summary';
import { RequestFieldList } from '../../forms/request-field-list';
import type { ScreenProps } from '../../navigation/routes';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';

export function EditRequestScreen({ route }: ScreenProps<'EditRequest'>): ReactNode {
  return <RequestActionGuard id={route.params.id} action="edit" component={EditForm} />;
}

function EditForm({ request, showDetail }: RequestActionProps): ReactNode {
  const { t } = useTranslation('corrections', { keyPrefix: 'edit' });
  const { id, modality, documents, editableFields } = request;
  const editablePaths = orderedPaths.filter((path) => editableFields.includes(path));
  const lockedPaths = orderedPaths.filter((path) => !editableFields.includes(path));
  return (
    <CorrectionForm request={request}>
      <Screen title={t('title')} introduction={t('introduction')}>
        {editablePaths.length > 0 && <RequestFieldList paths={editablePaths} />}
        {editableFields.filter(isDocumentKind).map((kind) => (
          <DocumentSlot
            key={kind}
            requestId={id}
            kind={kind}
            modality={modality}
            submittedDocuments={documents}
          />
        ))}
        <EditFooter request={request} showDetail={showDetail} />
        {lockedPaths.length > 0 && (
          <Section title={t('locked')}>
            <FieldSummary fields={request} paths={lockedPaths} />
          </Section>
        )}
      </Screen>
    </CorrectionForm>
  );
}

function EditFooter({ request, showDetail }: RequestActionProps): ReactNode {
  const { t } = useTranslation('corrections', { keyPrefix: 'edit' });
  const { changedTargets, sendEdit } = useCorrection(request);
  return (
    <Column gap="md">
      <CorrectionFooter
        label={t('save')}
        missingItems={changedTargets.length > 0 ? [] : [t('anyDetail')]}
        send={sendEdit}
        onSent={showDetail}
      />
    </Column>
  );
}
