import { MAX_HOLDER_PAGE_SIZE } from '@mining-claims/core/nearby/holder-claims';
import { formatNumber } from '@mining-claims/core/text/format-number';
import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useProGate } from '../../account/use-pro-gate';
import { describeError } from '../../api/describe-error';
import { useGeodata } from '../../api/use-api';
import { useProvince } from '../../state/province';
import { IconButton } from '../../ui/Button';
import { useShowToast } from '../../ui/Toast';

interface ExportHolderButtonProps {
  holderName: string;
  titleCount: number;
}

/** Exports up to `MAX_HOLDER_PAGE_SIZE` titles. The export's title says so when there are more. */
export function ExportHolderButton({ holderName, titleCount }: ExportHolderButtonProps): ReactNode {
  const geodata = useGeodata();
  const navigation = useNavigation();
  const runWithPro = useProGate();
  const showToast = useShowToast();
  const { code: province } = useProvince();
  const [isBusy, setIsBusy] = useState(false);

  async function openExport(): Promise<void> {
    setIsBusy(true);
    try {
      const { titles, nextOffset } = await geodata.getHolderPage(
        province,
        holderName,
        0,
        MAX_HOLDER_PAGE_SIZE,
      );
      const title =
        nextOffset === null
          ? holderName
          : `${holderName}, next ${formatNumber(titles.length)} due of ${formatNumber(titleCount)}`;
      const records = titles.map(({ tenureId }) => ({ layerId: 'claims', featureId: tenureId }));
      navigation.navigate('Export', { province, title, records });
    } catch (error) {
      showToast({ message: describeError(error) });
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <IconButton
      icon={Share}
      label="Export titles"
      isFilled
      isDisabled={isBusy}
      onPress={() => runWithPro('export', () => void openExport())}
    />
  );
}
