/**
 * Each screen's main readings and main action, by test ID or by a control's name. Whichever of them
 * a state renders must be wholly in view. A state's own `mainContent` replaces this list.
 */
export const MAIN_CONTENT_BY_SCREEN = {
  docksAndSheets: ['main-actions'],
  instruments: ['heading', 'sog', 'cog'],
  compass: ['compass-heading', 'sight', 'take-bearing'],
  chart: ['chart-sog', 'chart-cog'],
  navigation: ['guidance-bearing', 'guidance-distance', 'guidance-xte', 'guidance-eta'],
  tracks: ['recording-distance'],
  anchor: ['anchor-distance', 'remote-distance', 'pair-code', 'Start watching'],
  mob: ['mob-distance', 'mob-bearing', 'Cancel MOB'],
  mayday: ['Copy position', 'Share position'],
  settings: ['back-button'],
  alarm: ['alarm-distance', 'Acknowledge'],
};
