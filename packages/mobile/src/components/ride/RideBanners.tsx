// The ride's warnings and tile alerts, on whichever screen is in front.

import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import RideStatusBanner from './RideStatusBanner';
import TileAlertBanner from './TileAlertBanner';

export default function RideBanners(): ReactNode {
  return (
    useIsFocused() && (
      <>
        <RideStatusBanner />
        <TileAlertBanner />
      </>
    )
  );
}
