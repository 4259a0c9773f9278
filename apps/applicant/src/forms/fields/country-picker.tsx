import { getCallingCode } from '@voter/rules';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createCountrySearch, getCountryName } from '../../locales/country-names';
import { useLanguage } from '../../locales/use-language';
import { Button } from '../../ui/button';
import { InlineMessage } from '../../ui/inline-message';
import { ActionRow } from '../../ui/list-rows';
import { ModalPage } from '../../ui/modal-page';
import { RuledList } from '../../ui/ruled-list';
import { Section } from '../../ui/section';
import { TextField } from '../../ui/text-field';

/** Where most applicants live, so that they choose without typing. */
const frequentCountries = ['US', 'CA', 'ES', 'DE', 'FR', 'GB', 'MX'];

interface CountryListProps {
  selectedCountry: string;
  showsCallingCodes?: boolean;
  onSelect: (country: string) => void;
}

interface CountryPickerProps extends CountryListProps {
  title: string;
  onClose: () => void;
}

export function CountryPicker({
  title,
  onSelect,
  onClose,
  ...props
}: CountryPickerProps): ReactNode {
  const { t } = useTranslation('fields');
  const [query, setQuery] = useState('');
  const selectCountry = useCallback(
    (country: string) => {
      onSelect(country);
      onClose();
    },
    [onSelect, onClose],
  );
  return (
    <ModalPage title={title} onClose={onClose}>
      <TextField
        label={t('country.search')}
        value={query}
        onChangeText={setQuery}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <CountryList {...props} query={useDeferredValue(query.trim())} onSelect={selectCountry} />
    </ModalPage>
  );
}

// Memoized and given a deferred query, so that a long list never delays a keystroke.
const CountryList = memo(function CountryList({
  query,
  selectedCountry,
  showsCallingCodes = false,
  onSelect,
}: CountryListProps & { query: string }): ReactNode {
  const { t } = useTranslation('fields');
  const locale = useLanguage();
  const [showsAll, setShowsAll] = useState(false);
  const searchCountries = useMemo(() => createCountrySearch(locale), [locale]);
  const isShortList = !query && !showsAll;
  const countries = (isShortList ? frequentCountries : searchCountries(query)).filter(
    (country) => !showsCallingCodes || getCallingCode(country),
  );
  const listTitle = isShortList ? t('country.frequent') : t('country.all');

  if (countries.length === 0) return <InlineMessage tone="info" text={t('country.noMatches')} />;
  return (
    <Section title={query ? t('country.matches', { count: countries.length }) : listTitle}>
      <RuledList>
        {countries.map((country) => {
          const name = getCountryName(country, locale);
          return (
            <ActionRow
              key={country}
              label={showsCallingCodes ? `${name} (${getCallingCode(country) ?? ''})` : name}
              trailingIcon={country === selectedCountry ? 'check' : null}
              onPress={() => onSelect(country)}
            />
          );
        })}
      </RuledList>
      {isShortList && (
        <Button
          variant="link"
          icon="globe"
          label={t('country.all')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
});
