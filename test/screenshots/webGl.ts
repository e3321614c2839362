/** Runs in the page. Drawing a chart in software is slow, and most checks do not read its pixels. */
export function skipWebGlDrawing() {
  const { prototype } = WebGL2RenderingContext;
  const { clear, drawArrays, drawElements } = prototype;
  const skippedCalls = { clear() {}, drawArrays() {}, drawElements() {} };
  Object.assign(prototype, skippedCalls);

  window.drawChartsOnce = () => {
    Object.assign(prototype, { clear, drawArrays, drawElements });
    for (const { map } of document.querySelectorAll('[data-testid=chart-surface]')) map?.redraw();
    Object.assign(prototype, skippedCalls);
  };
}
