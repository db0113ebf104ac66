import type { IconName } from '../../components/ui';
import type { Layer } from '../../services/api/types';

/** The public layers, in display order. */
export const LAYERS = ['traffic', 'flood', 'air', 'vms', 'signal', 'lighting'] as const satisfies readonly Layer[];

export const LAYER_ICONS: Record<Layer, { filled: IconName; outline: IconName }> = {
  traffic: { filled: 'car', outline: 'car-outline' },
  flood: { filled: 'water', outline: 'water-outline' },
  air: { filled: 'leaf', outline: 'leaf-outline' },
  vms: { filled: 'tv', outline: 'tv-outline' },
  signal: { filled: 'traffic-light', outline: 'traffic-light' },
  lighting: { filled: 'bulb', outline: 'bulb-outline' },
};
