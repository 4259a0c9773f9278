import { fieldSections, isActive, listApplicantActions, wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Helplines } from '../../components/official-channels';
import { QueryPlaceholder, RefreshButton, StaleDataNotice } from '../../components/query-states';
import { useElection, useNow, useRequest } from '../../data';
import { sectionPaths } from '../../forms/field-paths';
import { FieldSummary } from '../../forms/field-summary';
import { useLanguage } from '../../locales/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { useRefreshOnFocus } from '../../navigation/use-refresh-on-focus';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { StatusStamp } from '../../ui/status-stamp';
import { DocumentList } from './document-list';
import { NewRequestOffer } from './new-request-offer';
import { ObservationHistory } from './observation-history';
import { Receipt } from './receipt';
import { StatusNotice } from './status-notice';
import { Timeline } from './timeline';

export function RequestDetailScreen({
  navigation,
  route,
}: ScreenProps<'RequestDetail'>): ReactNode {
  const { t } = useTranslation('requestDetail');
  const locale = useLanguage();
  const now = useNow();
  const election = useElection().data;
  const { id } = route.params;
  const query = useRequest(id);
  useRefreshOnFocus(query.refresh);

  const request = query.data;
  if (!request) {
    return (
      <Screen title={t('title')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const actions = listApplicantActions({ request, election: request, now });
  return (
    <Screen
      overline={
        <Row wraps spreads>
          <View style={styles.stamp}>
            <StatusStamp status={request.status} />
          </View>
          <RefreshButton query={query} />
        </Row>
      }
      title={t('title')}
      introduction={wording[locale].modalities[request.modality]}
      onRefresh={query.refresh}
    >
      <StaleDataNotice query={query} />
      <Column>
        <StatusNotice request={request} isEditable={actions.includes('edit')} />
        {actions.includes('respond') && (
          <Button
            label={t('actions.respond')}
            onPress={() => navigation.navigate('Observations', { id })}
          />
        )}
        {actions.includes('edit') && (
          <Button
            icon="edit"
            label={t('actions.edit')}
            onPress={() => navigation.navigate('EditRequest', { id })}
          />
        )}
        {!isActive(request.status) && <NewRequestOffer request={request} />}
      </Column>
      <Receipt request={request} />
      <Timeline events={request.statusEvents} />
      {request.observations.length > 0 && <ObservationHistory request={request} />}
      {election && (
        <Section title={t('sections.help')}>
          <Helplines election={election} />
        </Section>
      )}
      {fieldSections.map((section) => (
        <Section key={section} title={t(`sections.${section}`)}>
          <FieldSummary fields={request} paths={sectionPaths[section]} />
        </Section>
      ))}
      <DocumentList request={request} />
      {actions.includes('cancel') && (
        <Button
          variant="secondary"
          icon="cancelled"
          label={t('actions.cancel')}
          onPress={() => navigation.navigate('CancelRequest', { id })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stamp: { maxWidth: '100%' },
});
