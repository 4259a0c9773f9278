import { Button, Group, Modal, Stack } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MutationState } from '../data/use-mutation';
import { FailureBand } from './failure-band';
import { KeyHint } from './key-hint';

export interface DialogProps {
  title: string;
  confirmLabel: string;
  mutation?: MutationState;
  /** Focuses the confirm button on opening, so that Enter confirms. */
  confirmsOnEnter?: boolean;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  width?: number;
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A modal form, open for as long as it is mounted. */
export function Dialog(props: DialogProps): ReactNode {
  const { title, confirmLabel, mutation, confirmsOnEnter, width = 520, onClose } = props;
  const { t } = useTranslation();
  useReturnFocus();

  function confirmDialog(): void {
    if (!mutation?.isPending && !props.isConfirmDisabled) props.onConfirm();
  }

  useWindowEvent('keydown', (event) => {
    if (event.key !== 'Enter') return;
    const hasModifier = event.ctrlKey || event.metaKey;
    // A held Enter would otherwise open the dialog and then confirm it.
    if (event.repeat || hasModifier) event.preventDefault();
    if (hasModifier && !event.repeat) confirmDialog();
  });

  return (
    <Modal.Root
      opened
      centered
      size={width}
      yOffset={16}
      withinPortal={false}
      // The body never scrolls, and locking it would restyle the whole page.
      lockScroll={false}
      closeOnClickOutside={false}
      closeOnEscape={!mutation?.isPending}
      transitionProps={{ duration: 0 }}
      onClose={onClose}
    >
      <Modal.Overlay backgroundOpacity={0.45} />
      <Modal.Content p="lg">
        <Stack
          renderRoot={(rootProps) => <form noValidate {...rootProps} />}
          onSubmit={(event) => {
            event.preventDefault();
            confirmDialog();
          }}
        >
          <Modal.Title ff="heading" fz={22} fw={700} lh={1.25}>
            {title}
          </Modal.Title>
          {props.children}
          <FailureBand failure={mutation?.failure} />
          <Group justify="end" gap="xs">
            <Button
              variant="default"
              rightSection={<KeyHint keys="Esc" />}
              disabled={mutation?.isPending}
              onClick={onClose}
            >
              {t('common.back')}
            </Button>
            <Button
              type="submit"
              color={props.isDestructive ? 'danger' : 'accent'}
              rightSection={<KeyHint keys={confirmsOnEnter ? 'Enter' : 'Ctrl+Enter'} />}
              loading={mutation?.isPending}
              disabled={props.isConfirmDisabled}
              data-autofocus={confirmsOnEnter}
              // Mantine focuses after a timeout, which a fast typist's Enter would precede.
              autoFocus={confirmsOnEnter}
            >
              {confirmLabel}
            </Button>
          </Group>
        </Stack>
      </Modal.Content>
    </Modal.Root>
  );
}

/** Mantine returns focus when `opened` turns false, but not on unmount. */
function useReturnFocus(): void {
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );
}
