import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Section } from '../ui/Card';
import { Icon, IconWell } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface ProvinceListProps {
  title?: string;
  selectedCode?: ProvinceCode;
  onSelect(code: ProvinceCode): void;
}

export function ProvinceList({ title, selectedCode, onSelect }: ProvinceListProps): ReactNode {
  return (
    <Section title={title}>
      {Object.values(PROVINCES).map(({ code, name, tagline }) => (
        <ListRow
          key={code}
          title={name}
          subtitle={tagline}
          leading={
            <IconWell size={44}>
              <Text weight="bold" color="primary" maxFontSizeMultiplier={1.3}>
                {code}
              </Text>
            </IconWell>
          }
          trailing={code === selectedCode ? <Icon icon={Check} color="primary" /> : undefined}
          onPress={() => onSelect(code)}
        />
      ))}
    </Section>
  );
}
