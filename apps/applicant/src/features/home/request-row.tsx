import type { VoterRequest } from '@voter/contract';
import { formatInstant, getAnswerDeadline, listApplicantActions, wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../data';
import { formatDay } from '../../locales/format-day';
import { useLanguage } from '../../locales/use-language';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { StatusStamp } from '../../ui/status-stamp';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

interface RequestRowProps {
  request: VoterRequest;
  onPress: () => void;
}

export function RequestRow({ request, onPress }: RequestRowProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const locale = useLanguage();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Column gap="md" fills>
        <StatusStamp status={request.status} />
        <Text variant="heading">{wording[locale].modalities[request.modality]}</Text>
        <NextAction request={request} />
        <View>
          <Text variant="hint">{`${t('common:folio.label')} ${request.folio}`}</Text>
          <Text variant="hint">
            {t('lastUpdate', { date: formatDay(request.updatedAt, locale) })}
          </Text>
        </View>
      </Column>
      <Icon name="forward" color="accent" />
    </Tappable>
  );
}

function NextAction({ request }: { request: VoterRequest }): ReactNode {
  const { t } = useTranslation('home');
  const locale = useLanguage();
  const actions = listApplicantActions({ request, election: request, now: useNow() });
  const deadline = getAnswerDeadline(request.observations);
  if (actions.includes('respond') && deadline) {
    return (
      <Text variant="label">
        {t('nextAction.respondBy', { deadline: formatInstant(deadline, locale) })}
      </Text>
    );
  }
  if (actions.includes('edit')) return <Text variant="label">{t('nextAction.edit')}</Text>;
  return <Text>{t(`nextAction.${request.status}`)}</Text>;
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.xl },
});
