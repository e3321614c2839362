import { useTheme } from '../../../theme';
import { CHART_PALETTES } from '../../../theme/chartPalette';

export const useChartPalette = () => CHART_PALETTES[useTheme().name];
