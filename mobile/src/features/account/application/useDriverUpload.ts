import { useState } from 'react';

import { useDevice } from '@/core/device/deviceContext';
import { useApi } from '@/core/http/apiClient';
import { useExclusiveMutation } from '@/core/http/useExclusiveMutation';

import { uploadDriverForm, type DriverForm } from '../data/uploadDriverForm';
import { useAccount } from './accountService';

export interface DriverUpload {
  start: (form: DriverForm) => void;
  isPending: boolean;
  isSuccess: boolean;
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
}

/** Sends a registration or a profile change, and applies the record that the server returns. */
export function useDriverUpload(): DriverUpload {
  const api = useApi();
  const account = useAccount();
  const { photoPicker } = useDevice();
  const [progress, setProgress] = useState(0);
  const { mutate, isPending, isSuccess, error } = useExclusiveMutation({
    mutationFn: (form: DriverForm) => uploadDriverForm(api, photoPicker, form, setProgress),
    onMutate: () => setProgress(0),
    onSuccess: account.applyDriver,
  });
  return { start: mutate, isPending, isSuccess, progress, error };
}
