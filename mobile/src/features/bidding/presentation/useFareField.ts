import { useState } from 'react';

import { useFormatters } from '@/core/i18n/formatters';

import { parseFare } from '../domain/fare';

export interface FareField {
  text: string;
  /** Null while `text` is not a valid fare. */
  fareLkr: number | null;
  /** False while the driver types, since "3" may become "350". */
  isErrorShown: boolean;
  setText: (text: string) => void;
  setFare: (fareLkr: number) => void;
  finishEditing: () => void;
}

export function useFareField(defaultFareLkr: number): FareField {
  const { formatNumber } = useFormatters();
  const [{ text, isEditing }, setField] = useState({
    text: formatNumber(defaultFareLkr),
    isEditing: false,
  });
  const fareLkr = parseFare(text);

  return {
    text,
    fareLkr,
    isErrorShown: fareLkr === null && !isEditing,
    setText: (nextText) => setField({ text: nextText, isEditing: true }),
    setFare: (nextFareLkr) => setField({ text: formatNumber(nextFareLkr), isEditing: false }),
    finishEditing: () =>
      setField({ text: fareLkr === null ? text : formatNumber(fareLkr), isEditing: false }),
  };
}
