import { useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { CommodityFilterSheet } from '../../search/FilterSheets';
import { MenuChip } from '../../search/MenuChip';
import { Chip, ChipRow } from '../../ui/Chip';
import { targetFilterAtom } from './use-targets';

export function TargetFilters(): ReactNode {
  const [filter, setFilter] = useAtom(targetFilterAtom);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { commodity, isOpenGroundOnly, isInViewOnly } = filter;

  function pickCommodity(choice: string | undefined): void {
    setFilter({ ...filter, commodity: choice });
    setIsPickerOpen(false);
  }

  return (
    <>
      <ChipRow>
        <Chip
          label="Open ground only"
          isSelected={isOpenGroundOnly}
          onPress={() => setFilter({ ...filter, isOpenGroundOnly: !isOpenGroundOnly })}
        />
        <MenuChip label="Commodity" value={commodity} onPress={() => setIsPickerOpen(true)} />
        <Chip
          label="In view"
          isSelected={isInViewOnly}
          onPress={() => setFilter({ ...filter, isInViewOnly: !isInViewOnly })}
        />
      </ChipRow>
      {isPickerOpen && (
        <CommodityFilterSheet
          value={commodity}
          footnote="Keeps the targets where it has been reported. The score and the heatmap stay those for gold."
          onSelect={pickCommodity}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
