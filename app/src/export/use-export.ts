import { buildExport, type ExportFormat } from '@mining-claims/core/export/build-export';
import { convertSavedItem } from '@mining-claims/core/export/rows';
import type { PlacedItem } from '@mining-claims/core/saved-items/saved-item';
import { useState } from 'react';
import { useGeodata } from '../api/use-api';
import type { RecordAddress } from '../saved-items/record-address';
import { useProvince } from '../state/province';
import { useServices } from '../state/services';
import { useToday } from '../state/use-today';
import { loadRecordRows, type RowCache } from './load-record-rows';

export interface ExportSource {
  title: string;
  items: PlacedItem[];
  records: RecordAddress[];
}

export type ExportStatus =
  | { state: 'idle' }
  | { state: 'running'; fraction: number }
  | { state: 'failed'; error: unknown }
  | { state: 'finished'; missingCount: number };

export function countSourceRows({ items, records }: ExportSource): number {
  return items.length + records.length;
}

export function useExport(): {
  status: ExportStatus;
  shareExport(source: ExportSource, format: ExportFormat): Promise<void>;
} {
  const { fileStorage, system } = useServices();
  const geodata = useGeodata();
  const today = useToday(useProvince().code);
  const [rowCache] = useState<RowCache>(() => new Map());
  const [status, setStatus] = useState<ExportStatus>({ state: 'idle' });

  async function shareExport(source: ExportSource, format: ExportFormat): Promise<void> {
    const reportProgress = (fraction: number): void => setStatus({ state: 'running', fraction });
    reportProgress(0);
    try {
      const recordRows = await loadRecordRows(geodata, source.records, rowCache, reportProgress);
      const rows = [...source.items.map(convertSavedItem), ...recordRows];
      if (rows.length > 0) {
        const { fileName, mimeType, content } = buildExport(format, rows, source.title, today);
        await system.shareFile({
          uri: await fileStorage.writeCacheFile(fileName, content),
          mimeType,
        });
      }
      setStatus({ state: 'finished', missingCount: countSourceRows(source) - rows.length });
    } catch (error) {
      setStatus({ state: 'failed', error });
    }
  }

  return { status, shareExport };
}
