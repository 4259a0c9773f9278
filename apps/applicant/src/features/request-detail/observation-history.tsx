import type { VoterRequest } from '@voter/contract';
import { describeTarget, wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../locales/use-language';
import { SummaryRow } from '../../ui/list-rows';
import { RuledList } from '../../ui/ruled-list';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

const stateColors = { open: 'warning', answered: 'info', resolved: 'mutedText' } as const;

export function ObservationHistory({ request }: { request: VoterRequest }): ReactNode {
  const { t } = useTranslation('requestDetail');
  const locale = useLanguage();
  return (
    <Section title={t('sections.observations')}>
      <RuledList>
        {request.observations.map(({ id, target, reasonCode, note, reply, state }) => (
          <SummaryRow
            key={id}
            label={describeTarget(target, request.modality, locale)}
            value={wording[locale].reasons[reasonCode].title}
          >
            {note ? <Text variant="hint">{t('reviewerNote', { note })}</Text> : null}
            {reply ? <Text variant="hint">{t('ownReply', { reply })}</Text> : null}
            <Text variant="caption" color={stateColors[state]}>
              {t(`observationStates.${state}`)}
            </Text>
          </SummaryRow>
        ))}
      </RuledList>
    </Section>
  );
}
