import type { Election } from '@voter/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../data';
import { getCountryName } from '../locales/country-names';
import { useLanguage } from '../locales/use-language';
import { Button } from '../ui/button';
import { ActionRow } from '../ui/list-rows';
import { RuledList } from '../ui/ruled-list';

const linkNames = ['requirements', 'cardStatus', 'privacyNotice'] as const;

interface OfficialLinksProps {
  election: Election;
  names?: readonly (typeof linkNames)[number][];
}

export function OfficialLinks({ election, names = linkNames }: OfficialLinksProps): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const urls = { ...election.authority.links, privacyNotice: election.privacyNotice.url };
  return (
    <View>
      {names.map((name) => (
        <Button
          key={name}
          label={t(`channels.${name}`)}
          variant="link"
          icon="external"
          onPress={() => links.openUrl(urls[name])}
        />
      ))}
    </View>
  );
}

export function Helplines({ election }: { election: Election }): ReactNode {
  const { t } = useTranslation();
  const locale = useLanguage();
  const { links } = useDevice();
  return (
    <RuledList>
      {election.authority.phones.map(({ country, number }) => (
        <ActionRow
          key={`${country ?? ''}${number}`}
          icon="phone"
          label={t('channels.call', { number })}
          description={
            country
              ? t('channels.callFrom', { country: getCountryName(country, locale) })
              : t('channels.callFromElsewhere')
          }
          onPress={() => links.openUrl(`tel:${number.replace(/[^\d+]/g, '')}`)}
        />
      ))}
    </RuledList>
  );
}
