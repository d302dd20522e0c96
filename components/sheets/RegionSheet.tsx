import { useMemo, type ReactNode } from 'react';
import { useLocalization } from '@/context/locale';
import { REGION_CODES } from '@/lib/regions';
import { OptionSheet, sortOptions } from './OptionSheet';

interface RegionSheetProps {
  title: string;
  selectedId: string;
  onSelect: (region: string) => void;
  onClose: () => void;
}

export function RegionSheet(props: RegionSheetProps): ReactNode {
  const { t, locale } = useLocalization();
  const options = useMemo(
    () =>
      sortOptions(
        REGION_CODES.map((id) => ({ id, label: t(`cldr.region.${id}`) })),
        locale.language,
      ),
    [t, locale.language],
  );
  return <OptionSheet isSearchable options={options} {...props} />;
}
