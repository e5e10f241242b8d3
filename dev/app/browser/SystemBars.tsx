import type { ReactNode } from 'react';

const CLOCK_SHAPE =
  '<text y="14" font-family="Roboto,sans-serif" font-size="14" font-weight="700">9:41</text>';
const INDICATOR_SHAPES =
  '<path d="M0 11h3v4H0zM4 9h3v6H4zM8 6h3v9H8zM12 3h3v12h-3zM25 6h14v7H25zM42 8h2v3h-2z"/>' +
  '<rect x="23.5" y="4.5" width="17" height="10" rx="2.5" fill="none" stroke="black"/>';

function createMaskImage(shapes: string): string {
  return `url('data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="44" height="18">${shapes}</svg>')`;
}

const CSS = `
  /* A page cannot set env(safe-area-inset-*), so this gives the insets to any element that takes
     its padding from them. react-native-safe-area-context measures such an element. */
  [style*='safe-area-inset-top'] { padding: 40px 0 20px !important; }

  /* Both bars are filters that turn a light backdrop black and a dark one white. */
  .status-bar, .home-indicator {
    position: fixed;
    z-index: 10000;
    backdrop-filter: grayscale(1) invert(1) contrast(20);
    pointer-events: none;
  }
  .status-bar {
    inset: 12px 24px auto;
    height: 18px;
    mask: ${createMaskImage(CLOCK_SHAPE)} left no-repeat,
      ${createMaskImage(INDICATOR_SHAPES)} right no-repeat;
  }
  .home-indicator { inset: auto calc(50% - 54px) 7px; height: 4px; border-radius: 2px; opacity: 0.6; }

  /* A small Android phone has no camera cutout. */
  @media (max-height: 700px) {
    [style*='safe-area-inset-top'] { padding: 24px 0 16px !important; }
    .status-bar { inset: 3px 16px auto; }
  }`;

/** Draws a phone's status bar and home indicator, and reserves their safe-area insets. */
export function SystemBars(): ReactNode {
  return (
    <>
      <style>{CSS}</style>
      <div className="status-bar" />
      <div className="home-indicator" />
    </>
  );
}
