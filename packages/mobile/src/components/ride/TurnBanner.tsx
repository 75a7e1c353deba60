// The next turn on the route, or the distance to its end.

import { getRouteLengthM, type TurnDirection } from '@quadrello/shared';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FollowedRoute } from '../../helpers/followedRoute';
import { describeTurn } from '../../helpers/rideTexts';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import { selectNextTurn } from '../../store/selectors/recording';
import Banner from '../common/Banner';

const TURN_ICONS: Record<TurnDirection, LucideIcon> = {
  straight: ArrowUp,
  slightLeft: ArrowUpLeft,
  left: CornerUpLeft,
  sharpLeft: ArrowDownLeft,
  slightRight: ArrowUpRight,
  right: CornerUpRight,
  sharpRight: ArrowDownRight,
  uTurn: Undo2,
};

interface TurnBannerProps {
  route: FollowedRoute;
  progressM: number;
}

export default function TurnBanner({
  route,
  progressM,
}: TurnBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatGuidanceDistance } = useFormats();
  const turn = useAppSelector(selectNextTurn);
  const distanceM =
    (turn?.distanceM ?? getRouteLengthM(route.line)) - progressM;
  const instruction = turn
    ? describeTurn(t, turn)
    : t('guidance.status.onRoute');
  return (
    <Banner
      key={turn?.distanceM}
      variant="dark"
      icon={turn ? TURN_ICONS[turn.direction] : Flag}
      title={formatGuidanceDistance(distanceM).text}
      titleVariant="title"
      body={instruction}
      announcement={instruction}
    />
  );
}
