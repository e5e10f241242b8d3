import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The action is running and cannot be recalled, so the sheet cannot be dismissed. */
  isLoading?: boolean;
  /** Ignores presses on the confirm button; see `useTapGuard`. */
  isGuarded?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Details below `message`. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  isGuarded,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();

  const footer = (
    <>
      {error !== undefined && <Banner tone="danger" message={error} />}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        haptic="impact"
        isLoading={isLoading}
        isGuarded={isGuarded}
        onPress={onConfirm}
      />
      <Button
        variant="outline"
        label={cancelLabel ?? t('common.notNow')}
        isDisabled={isLoading}
        onPress={onClose}
      />
    </>
  );

  return (
    <Sheet isOpen={isOpen} title={title} isBusy={isLoading} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
