import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Page, type PageProps } from './page';

interface ModalPageProps extends Omit<PageProps, 'action' | 'onBack'> {
  onClose: () => void;
  isScrollEnabled?: boolean;
}

/** A full-screen native modal, open for as long as it is mounted. */
export function ModalPage({ onClose, ...props }: ModalPageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Modal
      aria-label={props.title}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Page {...props} isModal action={{ label: t('close'), icon: 'close', onPress: onClose }} />
      </SafeAreaProvider>
    </Modal>
  );
}
