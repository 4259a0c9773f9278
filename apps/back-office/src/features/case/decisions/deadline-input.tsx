import { TextInput } from '@mantine/core';
import { formatCalendarDate } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../locales/use-locale';

interface DeadlineInputProps {
  description: string;
  value: string;
  minDate: string;
  isValid: boolean;
  onChange: (date: string) => void;
}

export function DeadlineInput({
  minDate,
  isValid,
  onChange,
  ...props
}: DeadlineInputProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <TextInput
      {...props}
      type="date"
      label={t('decisions.deadline')}
      min={minDate}
      max="9999-12-31"
      error={
        !isValid && t('decisions.deadlineTooEarly', { date: formatCalendarDate(minDate, locale) })
      }
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}
