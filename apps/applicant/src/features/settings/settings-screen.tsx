import type { Locale } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Helplines, OfficialLinks } from '../../components/official-channels';
import { useAccount, useElection, useLocale } from '../../data';
import { RadioGroup, type RadioOption } from '../../ui/radio-group';
import { RuledList } from '../../ui/ruled-list';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { DeleteAccountRow } from './delete-account-row';
import { DeleteLocalDataRow } from './delete-local-data-row';
import { ExportAccountRow } from './export-account-row';
import { NotificationSettings } from './notification-settings';
import { SignOutRow } from './sign-out-row';

/** Each language is named in itself, so that anyone can find theirs. */
const languageOptions: RadioOption<Locale>[] = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
];

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { locale, setLocale } = useLocale();
  const email = useAccount().data?.email;
  const election = useElection().data;
  return (
    <Screen title={t('title')} introduction={email && t('signedInAs', { email })}>
      <Section title={t('language')}>
        <RadioGroup
          label={t('language')}
          isLabelHidden
          options={languageOptions}
          value={locale}
          onChange={setLocale}
        />
      </Section>
      <NotificationSettings />
      <Section title={t('thisDevice')}>
        <RuledList>
          <SignOutRow />
          <DeleteLocalDataRow />
        </RuledList>
      </Section>
      <Section title={t('myData')}>
        <RuledList>
          <ExportAccountRow />
          <DeleteAccountRow />
        </RuledList>
      </Section>
      {election && (
        <Section title={t('common:channels.title')}>
          <RuledList>
            <OfficialLinks election={election} />
            <Helplines election={election} />
          </RuledList>
        </Section>
      )}
    </Screen>
  );
}
