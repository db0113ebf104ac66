export { FilterMenu } from './FilterMenu';
export { ToggleChip } from './ToggleChip';
