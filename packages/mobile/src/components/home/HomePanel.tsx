// The content of the home sheet while no tile is selected.

import Download from 'lucide-react-native/icons/download';
import List from 'lucide-react-native/icons/list';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import NextSquareRow from './NextSquareRow';
import PendingUploadsCallout from './PendingUploadsCallout';
import RecordButton from './RecordButton';

const DESTINATIONS = [
  { screen: 'Routes', icon: Route, labelKey: 'routes.title' },
  { screen: 'History', icon: List, labelKey: 'history.title' },
  { screen: 'Import', icon: Download, labelKey: 'home.import' },
] as const;

export default function HomePanel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <NextSquareRow />
      <PendingUploadsCallout />
      <RecordButton />
      <ButtonRow>
        {DESTINATIONS.map(({ screen, icon, labelKey }) => (
          <Button
            key={screen}
            variant="neutral"
            size="regular"
            icon={icon}
            label={t(labelKey)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
