// The banner for each status of route guidance.

import Flag from 'lucide-react-native/icons/flag';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCompassPoint } from '../../helpers/compass';
import {
  useAppDispatch,
  useAppSelector,
  useFormats,
} from '../../hooks/useAppStore';
import { rejoinRequested } from '../../store/slices/guidance';
import { SPACING } from '../../theme/theme';
import Banner from '../common/Banner';
import Button from '../common/Button';
import TurnBanner from './TurnBanner';

export default function GuidanceBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatGuidanceDistance } = useFormats();
  const dispatch = useAppDispatch();
  const { route, progress } = useAppSelector(state => state.guidance);
  const { status, progressM, rejoinTarget } = progress;
  const statusText = t(`guidance.status.${status}`);

  if (route && status === 'onRoute') {
    return <TurnBanner route={route} progressM={progressM} />;
  }
  if (status === 'arrived') {
    return (
      <Banner
        variant="accent"
        icon={Flag}
        title={statusText}
        body={t('guidance.arrivedBody')}
      />
    );
  }
  if (!rejoinTarget) {
    return null;
  }
  const distance = formatGuidanceDistance(rejoinTarget.distanceM).text;
  if (status === 'offRoute') {
    return (
      <Banner
        variant="danger"
        icon={RouteOff}
        title={statusText}
        body={t('guidance.distanceFromRoute', { distance })}
        announcement={statusText}
        action={
          <Button
            variant="surface"
            size="regular"
            label={t('guidance.rejoin')}
            onPress={() => dispatch(rejoinRequested())}
            style={styles.rejoinButton}
          />
        }
      />
    );
  }
  return (
    <Banner
      variant="dark"
      icon={Navigation2}
      iconRotationDeg={rejoinTarget.bearingDeg}
      title={distance}
      titleVariant="title"
      body={`${statusText} · ${t(`compass.${getCompassPoint(rejoinTarget.bearingDeg)}`)}`}
      announcement={statusText}
    />
  );
}

const styles = StyleSheet.create({
  rejoinButton: { paddingHorizontal: SPACING.l },
});
