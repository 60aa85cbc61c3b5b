import { EXPORT_FORMATS, type ExportFormat } from '@mining-claims/core/export/build-export';
import { formatCount } from '@mining-claims/core/text/format-number';
import { useAtom } from 'jotai';
import Earth from 'lucide-react-native/icons/earth';
import Layers from 'lucide-react-native/icons/layers';
import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { describeError } from '../api/describe-error';
import { createPersistedAtom } from '../state/persisted-atom';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import type { IconComponent } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ChoiceRow } from './ChoiceRow';
import { useExport, type ExportSource, type ExportStatus } from './use-export';

const FORMAT_CHOICES: Record<
  ExportFormat,
  { title: string; subtitle: string; icon: IconComponent }
> = {
  kml: { title: 'KML', subtitle: 'For Google Earth and Avenza', icon: Earth },
  gpx: { title: 'GPX', subtitle: 'For a handheld GPS, with claim corners', icon: Navigation },
  geojson: { title: 'GeoJSON', subtitle: 'For QGIS and ArcGIS', icon: Layers },
  csv: { title: 'CSV', subtitle: 'For Excel and other spreadsheets', icon: Table },
};

const ERROR_MESSAGES = {
  rate_limited:
    'This is a large export. Wait a minute, then export again: it goes on from where it stopped.',
};

const exportFormatAtom = createPersistedAtom('export-format', z.enum(EXPORT_FORMATS), 'kml');

function ExportStatusView({ status }: { status: ExportStatus }): ReactNode {
  if (status.state === 'running' && status.fraction > 0)
    return (
      <Column gap="sm">
        <Text variant="caption" color="textSecondary" isTabular>
          Reading the records · {Math.floor(100 * status.fraction)}%
        </Text>
        <ProgressBar label="Reading the records" fraction={status.fraction} />
      </Column>
    );
  if (status.state === 'failed')
    return (
      <Notice
        tone="danger"
        title="Couldn’t export"
        message={describeError(status.error, ERROR_MESSAGES)}
      />
    );
  if (status.state === 'finished' && status.missingCount > 0) {
    const records = formatCount(status.missingCount, 'record is', 'records are');
    return <Notice title="Left out of the export" message={`${records} no longer in the data.`} />;
  }
  return null;
}

/** `children` show or choose `source`. */
export function ExportForm({
  source,
  children,
}: {
  source: ExportSource;
  children: ReactNode;
}): ReactNode {
  const [format, setFormat] = useAtom(exportFormatAtom);
  const { status, shareExport } = useExport();
  return (
    <Screen
      title="Export"
      footer={
        <Column gap="md">
          <ExportStatusView status={status} />
          <Button
            label={`Export as ${FORMAT_CHOICES[format].title}`}
            icon={Share}
            isBusy={status.state === 'running'}
            onPress={() => void shareExport(source, format)}
          />
        </Column>
      }
    >
      {children}
      <Section
        title="Format"
        footer="Every row has its position in latitude and longitude, and in UTM (NAD83). Photos are not included."
      >
        {EXPORT_FORMATS.map((choice) => (
          <ChoiceRow
            key={choice}
            {...FORMAT_CHOICES[choice]}
            isSelected={choice === format}
            onSelect={() => void setFormat(choice)}
          />
        ))}
      </Section>
    </Screen>
  );
}
