import { UnstyledButton } from '@mantine/core';
import {
  fieldPaths,
  fieldSections,
  getFieldValue,
  isCodeField,
  type FieldPath,
} from '@voter/rules';
import { LockOpen, PencilLine, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../locales/use-locale';
import { useOpenCase, useTargetLabel } from '../case-context';
import type { ShowTarget } from '../evidence/use-evidence';
import { formatField } from '../format-field';
import classes from './field-list.module.css';

export function FieldList({ onShow }: { onShow: ShowTarget }): ReactNode {
  const { t } = useTranslation();
  return fieldSections.map((section) => (
    <section key={section}>
      <h2 className={classes.heading}>{t(`case.sections.${section}`)}</h2>
      {fieldPaths
        .filter((path) => path.startsWith(`${section}.`))
        .map((path) => (
          <FieldRow key={path} path={path} onShow={onShow} />
        ))}
    </section>
  ));
}

function FieldRow({ path, onShow }: { path: FieldPath; onShow: ShowTarget }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const getTargetLabel = useTargetLabel();
  const { request } = useOpenCase();
  const value = getFieldValue(request, path);
  const changes = request.revisions.flatMap((revision) => revision.changes);
  const marks = [
    {
      Icon: TriangleAlert,
      label: t('case.marks.check'),
      isShown: request.checks.some(({ target }) => target === path),
    },
    {
      Icon: PencilLine,
      label: t('case.marks.changed'),
      isShown: changes.some(({ target }) => target === path),
    },
    {
      Icon: LockOpen,
      label: t('case.marks.unlocked'),
      isShown: request.editableFields.includes(path),
    },
  ].filter(({ isShown }) => isShown);
  if (value === null && marks.length === 0) return null;

  return (
    <UnstyledButton
      className={classes.row}
      onFocus={() => onShow(path)}
      onClick={() => onShow(path)}
    >
      <span className={classes.label}>{getTargetLabel(path)}</span>
      <span className={classes.value} data-code={isCodeField(path)}>
        {allowBreakInEmail(formatField(path, value, locale))}
      </span>
      {marks.map(({ Icon, label }) => (
        <span key={label} className={classes.mark} role="img" aria-label={label} title={label}>
          <Icon size={14} />
        </span>
      ))}
    </UnstyledButton>
  );
}

function allowBreakInEmail(text: string): ReactNode {
  const atIndex = text.indexOf('@');
  if (atIndex === -1) return text;
  return (
    <>
      {text.slice(0, atIndex)}
      <wbr />
      {text.slice(atIndex)}
    </>
  );
}
