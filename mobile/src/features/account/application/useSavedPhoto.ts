import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '@/core/device/deviceContext';
import type { Driver } from '@/core/http/generated/types.gen';
import { useAuth } from '@/features/auth/application/authService';

/** Returns the source of the vehicle photo, which the server serves only with the session token. */
export function useSavedPhoto({ photoUrl }: Driver): ImageSource {
  const uri = useDevice().configuration.apiUrl + photoUrl;
  const token = useStore(useAuth().store, (session) =>
    session.status === 'signed_in' ? session.token : '',
  );
  return useMemo(() => ({ uri, headers: { Authorization: `Bearer ${token}` } }), [uri, token]);
}
