import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import useSWR from 'swr';
import type { PermissionStatus } from '../platform/location';
import { useServices } from '../state/services';
import { Badge } from '../ui/Badge';
import { Section } from '../ui/Card';
import type { IconComponent } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import type { Tone } from '../ui/theme';

const STATUS_BADGES: Record<PermissionStatus, { label: string; tone: Tone }> = {
  granted: { label: 'On', tone: 'primary' },
  denied: { label: 'Off', tone: 'warning' },
  undetermined: { label: 'Allow', tone: 'neutral' },
};

interface PermissionRowProps {
  serviceName: 'push' | 'calendar' | 'location';
  icon: IconComponent;
  title: string;
  subtitle: string;
}

function PermissionRow({ serviceName, ...rowProps }: PermissionRowProps): ReactNode {
  const services = useServices();
  const service = services[serviceName];
  // Read again on return from the phone's settings, with or without a network.
  const { data: status, mutate } = useSWR(
    ['settings-permission', serviceName],
    () => service.getPermission(),
    { isOnline: () => true, dedupingInterval: 0, focusThrottleInterval: 0 },
  );

  async function changePermission(): Promise<void> {
    if (status === 'undetermined') await mutate(service.requestPermission());
    else await services.system.openAppSettings();
  }

  return (
    <ListRow
      {...rowProps}
      tone="neutral"
      trailing={status && <Badge {...STATUS_BADGES[status]} />}
      onPress={status && changePermission}
    />
  );
}

export function PermissionsSection(): ReactNode {
  return (
    <Section title="Permissions" footer="Tap one to change it in your phone’s settings.">
      <PermissionRow
        serviceName="push"
        icon={Bell}
        title="Notifications"
        subtitle="Due dates and lapsed ground"
      />
      <PermissionRow
        serviceName="calendar"
        icon={CalendarDays}
        title="Calendar"
        subtitle="Dates of watched claims"
      />
      <PermissionRow
        serviceName="location"
        icon={MapPin}
        title="Location"
        subtitle="Your position on the map"
      />
    </Section>
  );
}
