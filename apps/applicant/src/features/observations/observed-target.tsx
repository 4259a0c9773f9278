import type { Observation, VoterRequest } from '@voter/contract';
import {
  describeTarget,
  formatInstant,
  isDocumentKind,
  MAX_NOTE_LENGTH,
  wording,
  type Target,
} from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonNotice } from '../../components/reason-notice';
import { useCorrection } from '../../data';
import { DocumentSlot } from '../../forms/documents/document-slot';
import { RequestFieldList } from '../../forms/request-field-list';
import { useLanguage } from '../../locales/use-language';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

interface ObservedTargetProps {
  request: VoterRequest;
  target: Target;
  observations: Observation[];
}

/** One field or document: what is wrong with it, the control that corrects it, and the replies. */
export function ObservedTarget({ request, target, observations }: ObservedTargetProps): ReactNode {
  const { t } = useTranslation('corrections', { keyPrefix: 'observations' });
  const locale = useLanguage();
  const { id, modality, documents } = request;
  const notices = observations.map((observation) => (
    <ReasonNotice key={observation.id} tone="warning" reason={observation}>
      <Text variant="caption">
        {t('deadline', { deadline: formatInstant(observation.dueAt, locale) })}
      </Text>
    </ReasonNotice>
  ));

  return (
    <Column>
      {isDocumentKind(target) ? (
        <DocumentSlot
          requestId={id}
          kind={target}
          modality={modality}
          submittedDocuments={documents}
          introduction={notices}
        />
      ) : (
        <Section title={describeTarget(target, modality, locale)}>
          {notices}
          <RequestFieldList paths={[target]} />
        </Section>
      )}
      {observations.map((observation) => (
        <ReplyField key={observation.id} request={request} observation={observation} />
      ))}
    </Column>
  );
}

interface ReplyFieldProps {
  request: VoterRequest;
  observation: Observation;
}

function ReplyField({ request, observation: { id, reasonCode } }: ReplyFieldProps): ReactNode {
  const { t } = useTranslation('corrections', { keyPrefix: 'observations' });
  const { title } = wording[useLanguage()].reasons[reasonCode];
  const { replies, saveReply } = useCorrection(request);
  return (
    <TextField
      label={t('reply')}
      hint={t('replyHint', { title })}
      multiline
      maxLength={MAX_NOTE_LENGTH}
      value={replies[id] ?? ''}
      onChangeText={(text) => saveReply(id, text)}
    />
  );
}
