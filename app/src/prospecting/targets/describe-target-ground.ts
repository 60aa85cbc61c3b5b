import type { TargetGround } from '@mining-claims/core/targets/target';
import type { Tone } from '../../ui/theme';

/** `isFullyChecked` is false while a tenure or restriction layer is missing. The ground is then never called open. */
export function describeTargetGround(
  {
    heldCellCount,
    restrictedCellCount,
    unheldCellKeys,
    hasRecentLapse,
    isClearlyInProvince,
  }: TargetGround,
  isFullyChecked: boolean,
): { label: string; tone: Tone } {
  const cellCount = heldCellCount + restrictedCellCount + unheldCellKeys.length;
  const obstructedCount = cellCount - unheldCellKeys.length;
  if (obstructedCount > 0) {
    const states = [heldCellCount > 0 && 'held', restrictedCellCount > 0 && 'restricted'];
    const state = states.filter(Boolean).join(' or ');
    return obstructedCount === cellCount
      ? { label: `All ${state}`, tone: 'neutral' }
      : { label: `${obstructedCount} of ${cellCount} cells ${state}`, tone: 'warning' };
  }
  if (hasRecentLapse) return { label: 'Just lapsed: check the registry', tone: 'warning' };
  if (!isClearlyInProvince)
    return { label: 'Near the border: check the registry', tone: 'warning' };
  if (!isFullyChecked) return { label: 'Not fully checked', tone: 'warning' };
  return { label: 'Open ground', tone: 'primary' };
}
