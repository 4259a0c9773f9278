import type { Election } from '@voter/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfficialLinks } from '../../components/official-channels';
import { ElectionPlaceholder } from '../../components/query-states';
import { useElection, useLocale, useSession } from '../../data';
import type { ScreenProps } from '../../navigation/routes';
import { Checkbox } from '../../ui/checkbox';
import { GuardedButton } from '../../ui/guarded-button';
import { Column } from '../../ui/layout';
import { NumberedRow } from '../../ui/list-rows';
import { Notice } from '../../ui/notice';
import { RuledList } from '../../ui/ruled-list';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ElectionBanner } from './election-banner';

const checklistItems = ['card', 'addressProof', 'signature', 'justification'] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation('welcome');
  const { locale, setLocale } = useLocale();
  const { status, needsConsent, giveConsent } = useSession();
  const election = useElection().data;
  const [isConsentTicked, setIsConsentTicked] = useState(!needsConsent);
  const isSignedIn = status === 'signed_in';

  const footer = election && (
    <>
      <Checkbox
        label={t('privacy.consent')}
        isChecked={isConsentTicked}
        onChange={setIsConsentTicked}
      />
      <GuardedButton
        label={t('continue')}
        blockedReason={isConsentTicked ? undefined : t('privacy.missing')}
        onPress={() => {
          giveConsent();
          if (!isSignedIn) navigation.navigate('SignIn');
        }}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      introduction={t('introduction')}
      action={{
        label: t('otherLanguage'),
        icon: 'globe',
        onPress: () => setLocale(locale === 'es' ? 'en' : 'es'),
      }}
      footer={footer}
    >
      {isSignedIn && <Notice tone="info" title={t('privacy.changed')} />}
      {election ? <ElectionBanner election={election} /> : <ElectionPlaceholder />}
      <Section title={t('checklist.title')}>
        <Column gap="xs">
          <RuledList>
            {checklistItems.map((item, index) => (
              <NumberedRow
                key={item}
                number={index + 1}
                title={t(`checklist.${item}.title`)}
                description={t(`checklist.${item}.description`)}
              />
            ))}
          </RuledList>
          {election && <OfficialLinks election={election} names={['requirements', 'cardStatus']} />}
        </Column>
      </Section>
      {election && <PrivacySummary election={election} />}
    </Screen>
  );
}

function PrivacySummary({ election }: { election: Election }): ReactNode {
  const { t } = useTranslation('welcome');
  const { locale } = useLocale();
  return (
    <Section title={t('privacy.title')}>
      <Column gap="xs">
        <Text variant="hint" color="text">
          {election.privacyNotice.summary[locale]}
        </Text>
        <OfficialLinks election={election} names={['privacyNotice']} />
      </Column>
    </Section>
  );
}
