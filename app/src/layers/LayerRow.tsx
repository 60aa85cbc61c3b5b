import type { LayerDefinition } from '@mining-claims/core/layers/layer-definition';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ProBadge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { LayerSetting } from './layer-settings';
import { LayerLegend } from './LayerLegend';
import { LayerSymbol } from './LayerSymbol';

interface LayerRowProps {
  layer: LayerDefinition;
  setting: LayerSetting;
  /** Why the layer draws nothing just now, such as `No data yet`. */
  limitation: string | null;
  /** Such as `today`. Null for a computed or streamed layer. */
  updateDay: string | null;
  isLocked: boolean;
  onChange(change: Partial<LayerSetting>): void;
  onUnlock(): void;
}

/** A layer's switch. Pressing its name shows its opacity, legend and source. */
export function LayerRow({
  layer,
  setting,
  limitation,
  updateDay,
  isLocked,
  onChange,
  onUnlock,
}: LayerRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const opacityPercent = Math.round(setting.opacity * 100);

  function setVisibility(isVisible: boolean): void {
    setIsExpanded(isVisible);
    onChange({ isVisible });
  }

  return (
    <Column style={styles.row}>
      <Row gap="sm">
        <Touchable
          aria-label={isLocked ? `${layer.name}, Pro` : `${layer.name} legend`}
          aria-expanded={isLocked ? undefined : isExpanded}
          onPress={isLocked ? onUnlock : () => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          <LayerSymbol layer={layer} />
          <Column isFlexible>
            <Row gap="xs">
              <Text weight="semibold" style={styles.name}>
                {layer.name}
              </Text>
              {!isLocked && (
                <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={14} color="textSecondary" />
              )}
            </Row>
            <Text variant="caption" color={limitation ? 'warning' : 'textSecondary'}>
              {limitation ?? layer.description}
            </Text>
          </Column>
          {isLocked && <ProBadge />}
        </Touchable>
        {!isLocked && (
          <Switch label={layer.name} isOn={setting.isVisible} onChange={setVisibility} />
        )}
      </Row>
      {isExpanded && (
        <Column gap="sm" style={styles.details}>
          {setting.isVisible && layer.symbol.kind !== 'terrain' && (
            <Slider
              label="Opacity"
              accessibleName={`${layer.name} opacity`}
              value={opacityPercent}
              valueText={`${opacityPercent}%`}
              min={10}
              max={100}
              step={5}
              onChange={(percent) => onChange({ opacity: percent / 100 })}
            />
          )}
          <LayerLegend layer={layer} />
          <Text variant="caption" color="textSecondary">
            {layer.publisher}
            {updateDay && ` · updated ${updateDay}`}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  name: { flexShrink: 1 },
  details: { paddingBottom: SPACING.md },
});
