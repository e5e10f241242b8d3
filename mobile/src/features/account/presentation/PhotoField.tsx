import { Image, type ImageSource } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useDevice } from '@/core/device/deviceContext';
import { useDiagnostics } from '@/core/diagnostics/diagnostics';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { radii, spacing } from '@/core/theme/theme';
import { Badge } from '@/shared/components/Badge';
import { FieldError } from '@/shared/components/FieldError';
import { Icon } from '@/shared/components/Icon';
import { Sheet } from '@/shared/components/Sheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useFieldContext, useFieldError } from '@/shared/form/formContext';

import { PhotoSourceOptions } from './PhotoSourceOptions';

/** The field's value is the URI of a new photo. While it is empty, `savedPhoto` shows. */
export function PhotoField({ savedPhoto }: { savedPhoto?: ImageSource }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const field = useFieldContext<string>();
  const error = useFieldError();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const source = field.state.value || savedPhoto;
  const label = t('registration.fields.photoUri');
  usePendingPhoto(field.handleChange);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function acceptPhoto(uri: string): void {
    field.handleChange(uri);
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.field}>
      <Text variant="smallStrong">{label}</Text>
      {source ? (
        <Touchable aria-label={t('photo.change')} onPress={openSheet} style={styles.preview}>
          <Icon name="image-outline" size={48} color="outline" />
          <Image
            source={source}
            // A copy on disk would outlive the account.
            cachePolicy="memory"
            // The system may have purged the file that a stored draft names.
            onError={() => field.handleChange('')}
            style={StyleSheet.absoluteFill}
          />
          <Badge
            isFloating
            tone="info"
            icon="camera"
            label={t('photo.change')}
            style={styles.badge}
          />
        </Touchable>
      ) : (
        <Touchable onPress={openSheet} style={[styles.prompt, Boolean(error) && styles.invalid]}>
          <Icon name="camera" size={32} color="primary" />
          <Text variant="bodyStrong" color="primary" align="center">
            {t('photo.add')}
          </Text>
          <Text variant="small" color="textSecondary" align="center">
            {t('photo.hint')}
          </Text>
        </Touchable>
      )}
      {error && <FieldError message={error} />}
      <Sheet isOpen={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <PhotoSourceOptions onPick={acceptPhoto} />
      </Sheet>
    </View>
  );
}

/** Recovers the photo that the driver was taking when Android destroyed the activity. */
function usePendingPhoto(onRecover: (uri: string) => void): void {
  const { photoPicker } = useDevice();
  const diagnostics = useDiagnostics();
  const handleRecover = useEffectEvent(onRecover);

  useEffect(() => {
    photoPicker.getPendingPhotoUri().then((uri) => {
      if (uri) handleRecover(uri);
    }, diagnostics.reportError);
  }, [photoPicker, diagnostics]);
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: spacing.sm },
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  badge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, maxWidth: '90%' },
  prompt: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  invalid: { borderWidth: 2, borderColor: colors.danger },
}));
