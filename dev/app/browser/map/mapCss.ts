/** A string, because Metro serves no imported CSS file with `--no-dev`. */
export const MAP_CSS = `
  .fake-map { position: absolute; inset: 0; overflow: hidden; isolation: isolate; }
  .fake-map canvas { position: absolute; outline: none; touch-action: none; }
  .map-label, .map-marker, .map-vehicle { position: absolute; display: flex; pointer-events: none; }
  .map-marker { z-index: 1; }
  .map-vehicle { z-index: 2; }
  .map-label:not(.is-visible) { visibility: hidden; }

  /* Generated content keeps a landmark's name out of the tests' text locators. */
  .map-label::after {
    content: attr(data-label);
    color: var(--label-color);
    font: 500 12px/16px Roboto, Helvetica, sans-serif;
    paint-order: stroke;
    -webkit-text-stroke: 3px var(--land-color);
    white-space: nowrap;
  }
  .closure-label::after {
    content: attr(data-label);
    max-width: 164px;
    padding: 2px 8px;
    border-radius: 8px;
    overflow: hidden;
    color: var(--closure-text-color);
    background: var(--closure-color);
    font: 700 12px/17px Roboto, Helvetica, NotoSansTamil_700Bold, NotoSansSinhala_700Bold;
    text-overflow: ellipsis;
    white-space: nowrap;
  }`;
