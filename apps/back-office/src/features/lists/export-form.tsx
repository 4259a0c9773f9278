import { Button, Radio, Stack } from '@mantine/core';
import type { ListExport } from '@voter/contract';
import { modalities, wording, type Modality } from '@voter/rules';
import { Download } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadFromService } from '../../data/api';
import { useMutation } from '../../data/use-mutation';
import { useLocale } from '../../locales/use-locale';
import { FailureBand } from '../../ui/failure-band';
import { notifySuccess } from '../../ui/notify';
import { OptionalSelect } from '../../ui/option-select';

interface ExportFormProps {
  electionId: string;
  exports: ListExport[];
  onExport: () => void;
}

export function ExportForm({ electionId, exports, onExport }: ExportFormProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const mutation = useMutation();
  const [selection, setSelection] = useState<{ modality: Modality; since?: string }>({
    modality: 'abroad_postal',
  });
  const { modality, since } = selection;
  // Nobody received an incomplete export, so changes since it would leave rows out.
  const baselines = exports.filter((row) => row.modality === modality && row.rowCount !== null);

  async function exportList(): Promise<void> {
    const result = await mutation.run(() =>
      downloadFromService('GET /review/elections/:id/accepted.csv', {
        params: { id: electionId },
        query: { modality, since: since ? Number(since) : undefined },
        // Each attempt takes an export number.
        retry: false,
      }),
    );
    onExport();
    if (!result.ok) return;
    const number = result.value.headers.get('Export-Number') ?? '';
    saveCsv(result.value.bytes, `${modality}-${number}${since ? `-since-${since}` : ''}.csv`);
    notifySuccess(t('lists.done', { number }));
  }

  return (
    <Stack>
      <Radio.Group
        label={t('common.modality')}
        value={modality}
        onChange={(value) => setSelection({ modality: value })}
      >
        <Stack gap="xs" mt="xs">
          {modalities.map((value) => (
            <Radio
              key={value}
              value={value}
              label={wording[locale].modalities[value]}
              description={t(`lists.columns.${value}`)}
            />
          ))}
        </Stack>
      </Radio.Group>
      <OptionalSelect
        label={t('lists.content')}
        description={t('lists.contentHint')}
        emptyLabel={t('lists.full')}
        options={baselines.map((row) => String(row.number))}
        describeOption={(number) => t('lists.since', { number })}
        value={since}
        onChange={(number) => setSelection({ modality, since: number })}
      />
      <FailureBand failure={mutation.failure} />
      <Button
        leftSection={<Download size={16} />}
        loading={mutation.isPending}
        onClick={() => void exportList()}
      >
        {t('lists.export')}
      </Button>
    </Stack>
  );
}

function saveCsv(bytes: Uint8Array<ArrayBuffer>, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
