import type { ReactNode } from 'react';

import type { Driver } from '@/core/http/generated/types.gen';

import { useSavedPhoto } from '../application/useSavedPhoto';
import { PhotoField } from './PhotoField';

export function SavedPhotoField({ driver }: { driver: Driver }): ReactNode {
  return <PhotoField savedPhoto={useSavedPhoto(driver)} />;
}
