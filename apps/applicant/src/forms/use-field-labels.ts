import { wording, type FieldPath } from '@voter/rules';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../locales/use-language';

const regionKinds = [
  ['state', 'AU BR DE IN MX US VE'],
  ['province', 'AR CA CN CR CU DO EC ES IT NL PA ZA'],
  ['department', 'BO CO GT HN NI PE PY SV UY'],
  ['prefecture', 'JP'],
  ['county', 'GB IE'],
] as const;

/** Names each field. The region and the postal code take the name used in `addressCountry`. */
export function useFieldLabels(addressCountry: string): (path: FieldPath) => string {
  const { t } = useTranslation('fields');
  const locale = useLanguage();
  const regionKind = regionKinds.find(([, codes]) =>
    codes.split(' ').includes(addressCountry),
  )?.[0];
  return (path) => {
    if (path === 'address.region' && regionKind) return t(`regions.${regionKind}`);
    if (path === 'address.postalCode' && addressCountry === 'US') return t('zipCode');
    return wording[locale].targets[path];
  };
}
