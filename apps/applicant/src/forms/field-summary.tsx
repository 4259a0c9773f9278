import {
  formatFieldValue,
  getFieldValue,
  isCodeField,
  type FieldPath,
  type FieldWarning,
  type RequestFields,
} from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryName } from '../locales/country-names';
import { useLanguage } from '../locales/use-language';
import { InlineMessage } from '../ui/inline-message';
import { SummaryRow } from '../ui/list-rows';
import { RuledList } from '../ui/ruled-list';
import { isOptionalInCountry } from './field-paths';
import { useFieldLabels } from './use-field-labels';

interface FieldSummaryProps {
  fields: RequestFields;
  paths: readonly FieldPath[];
  warnings?: FieldWarning[];
}

/** Lists tidy values read-only, in words. Optional fields that are empty are left out. */
export function FieldSummary({ fields, paths, warnings = [] }: FieldSummaryProps): ReactNode {
  const { t } = useTranslation('fields');
  const locale = useLanguage();
  const { country } = fields.address;
  const getLabel = useFieldLabels(country);
  return (
    <RuledList>
      {paths.map((path) => {
        const value = getFieldValue(fields, path);
        if (!value && isOptionalInCountry(path, country)) return null;
        const warning = warnings.find((candidate) => candidate.path === path);
        return (
          <SummaryRow
            key={path}
            label={getLabel(path)}
            value={
              value
                ? formatFieldValue(path, String(value), locale, getCountryName)
                : t('notProvided')
            }
            isCode={Boolean(value) && isCodeField(path)}
          >
            {warning && <InlineMessage tone="warning" text={t(`warnings.${warning.code}`)} />}
          </SummaryRow>
        );
      })}
    </RuledList>
  );
}
