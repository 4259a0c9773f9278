import { isOneOf, splitFieldPath, type FieldPath, type ReadableField } from '@voter/rules';
import type { ComponentType, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DraftFields } from '../data';
import { diagramFields } from '../ui/drawings/card-diagram';
import { Column } from '../ui/layout';
import { isAskedInCountry, isOptionalInCountry } from './field-paths';
import { BirthDateField } from './fields/birth-date-field';
import { CardLocationHelp } from './fields/card-location-help';
import { CountryField } from './fields/country-field';
import { PhoneField } from './fields/phone-field';
import type { RequestFieldProps } from './fields/request-field-props';
import { SexField } from './fields/sex-field';
import { TypedField } from './fields/typed-field';
import { useFieldLabels } from './use-field-labels';
import { useFormValue } from './use-form-value';

type FieldComponents = Partial<Record<FieldPath, ComponentType<RequestFieldProps>>>;

const choiceComponents: FieldComponents = {
  'card.sex': SexField,
  'person.residenceCountry': CountryField,
  'address.country': CountryField,
};

const components: FieldComponents = {
  ...choiceComponents,
  'card.birthDate': BirthDateField,
  'person.phone': PhoneField,
};

const hintedFields = [
  'fullName',
  'voterKey',
  'cic',
  'ocr',
  'sex',
  'validityYear',
  'populationCode',
  'phone',
  'number',
] as const;

interface RequestFieldListProps {
  paths: readonly FieldPath[];
  /** The fields that the card reader asks the person to check. */
  unsureFields?: readonly ReadableField[];
}

/** Shows any fields of the enclosing `RequestForm`, from a single one to a whole section. */
export function RequestFieldList({ paths, unsureFields = [] }: RequestFieldListProps): ReactNode {
  const { t } = useTranslation(['fields', 'common']);
  const { setFocus } = useFormContext<DraftFields>();
  const country = useFormValue('address.country');
  const getLabel = useFieldLabels(country);
  const askedPaths = paths.filter((path) => isAskedInCountry(path, country));

  return (
    <Column gap="xl">
      {askedPaths.map((path, index) => {
        const FieldComponent = components[path] ?? TypedField;
        const [, name] = splitFieldPath(path);
        const label = getLabel(path);
        const nextPath = askedPaths[index + 1];
        return (
          <View key={path}>
            <FieldComponent
              path={path}
              label={isOptionalInCountry(path, country) ? t('common:optional', { label }) : label}
              hint={isOneOf(hintedFields, name) ? t(`hints.${name}`) : undefined}
              warning={isOneOf(unsureFields, name) ? t('warnings.unsure') : undefined}
              focusNext={
                nextPath && !choiceComponents[nextPath] ? () => setFocus(nextPath) : undefined
              }
            />
            {isOneOf(diagramFields, name) && <CardLocationHelp field={name} label={label} />}
          </View>
        );
      })}
    </Column>
  );
}
