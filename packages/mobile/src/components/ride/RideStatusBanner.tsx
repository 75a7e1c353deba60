// The banner for a ride that needs the rider's attention.

import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootState } from '../../store/types';
import Banner from '../common/Banner';

const BANNERS = {
  writeFailed: { variant: 'danger', icon: HardDrive },
  signalLost: { variant: 'danger', icon: SatelliteDish },
  recovered: { variant: 'dark', icon: RotateCcw },
} as const;

function selectRideWarning({
  recording,
}: RootState): keyof typeof BANNERS | null {
  if (recording.hasWriteFailure) {
    return 'writeFailed';
  }
  if (recording.ride?.signal === 'lost') {
    return 'signalLost';
  }
  return recording.ride?.isRecovered ? 'recovered' : null;
}

export default function RideStatusBanner(): ReactNode {
  const { t } = useTranslation();
  const warning = useAppSelector(selectRideWarning);
  return (
    warning && (
      <Banner
        {...BANNERS[warning]}
        title={t(`warnings.${warning}.title`)}
        body={t(`warnings.${warning}.body`)}
      />
    )
  );
}
