import { Button, Stack, Text, Textarea } from '@mantine/core';
import { MAX_NOTE_LENGTH, tidyNote } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '../../../data/use-mutation';
import { useRetainedState } from '../../../data/use-retained-state';
import { FailureBand } from '../../../ui/failure-band';
import { useOpenCase } from '../case-context';
import { FreeText } from '../free-text';
import { Timeline } from './timeline';

export function NotesPanel(): ReactNode {
  const { t } = useTranslation();
  const { request, query } = useOpenCase();
  const mutation = useMutation();
  const [text, setText, resetText] = useRetainedState(`note:${request.id}`, '');

  async function addNote(): Promise<void> {
    const result = await mutation.send('POST /review/requests/:id/notes', {
      params: { id: request.id },
      body: { text },
    });
    if (!result.ok) return;
    query.replace(result.value);
    resetText();
  }

  return (
    <Stack gap="sm">
      <Textarea
        label={t('case.notes.label')}
        description={t('case.notes.hint')}
        rows={3}
        maxLength={MAX_NOTE_LENGTH}
        readOnly={mutation.isPending}
        value={text}
        onChange={(event) => setText(event.currentTarget.value)}
      />
      <FailureBand failure={mutation.failure} />
      <Button
        variant="default"
        ml="auto"
        disabled={!tidyNote(text)}
        loading={mutation.isPending}
        onClick={() => void addNote()}
      >
        {t('case.notes.add')}
      </Button>
      {request.notes.length === 0 && <Text c="dimmed">{t('case.notes.empty')}</Text>}
      <Timeline
        entries={request.notes.map((note) => ({
          at: note.at,
          title: note.authorName,
          details: <FreeText text={note.text} />,
        }))}
      />
    </Stack>
  );
}
