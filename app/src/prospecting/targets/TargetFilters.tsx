import { FILTER_COMMODITIES } from '@mining-claims/core/features/commodities';
import { useAtom } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Chip, ChipRow } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { ModalSheet } from '../../ui/ModalSheet';
import { Footnote } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { targetFilterAtom } from './use-targets';

const ANY_COMMODITY_LABEL = 'Any commodity';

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
        <Chip
          label={commodity ?? 'Commodity'}
          isSelected={commodity !== undefined}
          trailing={<Icon icon={ChevronDown} size={15} color={commodity ? 'onPrimary' : 'text'} />}
          onPress={() => setIsPickerOpen(true)}
        />
        <Chip
          label="In view"
          isSelected={isInViewOnly}
          onPress={() => setFilter({ ...filter, isInViewOnly: !isInViewOnly })}
        />
      </ChipRow>
      {isPickerOpen && (
        <ModalSheet title="Commodity" onClose={() => setIsPickerOpen(false)}>
          <Row isWrapping style={{ columnGap: SPACING.sm }}>
            {[undefined, ...FILTER_COMMODITIES].map((choice) => (
              <Chip
                key={choice ?? ANY_COMMODITY_LABEL}
                label={choice ?? ANY_COMMODITY_LABEL}
                isSelected={choice === commodity}
                onPress={() => pickCommodity(choice)}
              />
            ))}
          </Row>
          <Footnote>
            Keeps the targets where it has been reported. The score and the heatmap stay those for
            gold.
          </Footnote>
        </ModalSheet>
      )}
    </>
  );
}
