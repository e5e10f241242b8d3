import './systemBars.css';

import type { ReactNode } from 'react';

/** Draws a phone's status bar and home indicator, and reserves their safe-area insets. */
export function SystemBars(): ReactNode {
  return (
    <>
      <div className="status-bar" />
      <div className="home-indicator" />
    </>
  );
}
