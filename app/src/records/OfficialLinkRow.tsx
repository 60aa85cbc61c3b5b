import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useServices } from '../state/services';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function OfficialLinkRow({
  title,
  subtitle,
  url,
}: {
  title: string;
  subtitle: string;
  url: string;
}): ReactNode {
  const { system } = useServices();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Icon icon={ExternalLink} size={18} color="primary" />}
      onPress={() => void system.openUrl(url)}
    />
  );
}
