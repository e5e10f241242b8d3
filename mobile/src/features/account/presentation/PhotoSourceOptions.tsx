import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '@/core/device/adapters';
import { useDevice } from '@/core/device/deviceContext';
import { useExclusiveMutation } from '@/core/http/useExclusiveMutation';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';

const SOURCES = [
  { source: 'camera', icon: 'camera', variant: 'primary' },
  { source: 'gallery', icon: 'images-outline', variant: 'outline' },
] as const;

export function PhotoSourceOptions({ onPick }: { onPick: (uri: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { photoPicker, deviceSettings } = useDevice();
  const picking = useExclusiveMutation({
    mutationFn: (source: PhotoSource) => photoPicker.pickPhoto(source),
    onSuccess: (result) => {
      if (result.status === 'picked') onPick(result.uri);
    },
  });

  return (
    <>
      <Text color="textSecondary">{t('photo.hint')}</Text>
      {picking.isError && <Banner tone="danger" message={t('errors.invalid_photo')} />}
      {picking.data?.status === 'denied' && (
        <Banner
          tone="warning"
          title={t('photo.deniedTitle')}
          message={t('photo.deniedMessage')}
          action={{
            label: t('common.openSettings'),
            onPress: () => void deviceSettings.openSettings('camera'),
          }}
        />
      )}
      {SOURCES.map(({ source, icon, variant }) => (
        <Button
          key={source}
          icon={icon}
          variant={variant}
          label={t(`photo.${source}`)}
          isLoading={picking.isPending && picking.variables === source}
          isGuarded={picking.isPending}
          onPress={() => picking.mutate(source)}
        />
      ))}
    </>
  );
}
