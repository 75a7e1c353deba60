// Record, and Route follow, which is Record with a route.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/common/IconButton';
import MapBackButton from '../../components/map/MapBackButton';
import MapPage from '../../components/map/MapPage';
import EndGuidanceButton from '../../components/ride/EndGuidanceButton';
import GuidanceBanner from '../../components/ride/GuidanceBanner';
import RecordPanel from '../../components/ride/RecordPanel';
import RideControls from '../../components/ride/RideControls';
import RouteFollowPanel from '../../components/ride/RouteFollowPanel';
import RouteOverviewPanel from '../../components/ride/RouteOverviewPanel';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRecordMap } from '../../hooks/useRecordMap';
import {
  selectFollowedRoute,
  selectIsRecording,
  selectRide,
} from '../../store/selectors/recording';

export default function RecordScreen(): ReactNode {
  const { t } = useTranslation();
  const { keepAwake } = useServices();
  const navigation = useAppNavigation();
  const hasRide = useAppSelector(state => selectRide(state) !== null);
  const isRecording = useAppSelector(selectIsRecording);
  const route = useAppSelector(selectFollowedRoute);
  const { content, focus } = useRecordMap();

  useEffect(
    () => (route ? keepAwake.keepScreenOn() : undefined),
    [route, keepAwake]
  );

  const RoutePanel = hasRide ? RouteFollowPanel : RouteOverviewPanel;
  return (
    <MapPage
      content={content}
      focus={focus}
      focusKey={isRecording}
      header={hasRide ? isRecording && <GuidanceBanner /> : <MapBackButton />}
      footer={<RideControls />}
      buttons={
        hasRide && (
          <>
            <IconButton
              variant="floating"
              icon={ChevronDown}
              label={t('record.minimize')}
              onPress={navigation.popToTop}
            />
            {route && <EndGuidanceButton />}
          </>
        )
      }
    >
      {route ? <RoutePanel route={route} /> : <RecordPanel />}
    </MapPage>
  );
}
