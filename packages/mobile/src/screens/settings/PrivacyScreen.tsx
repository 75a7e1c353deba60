// What the app does with the rider's data, and the link to the full policy.

import { WEBSITE_PATHS } from '@quadrello/shared';
import ExternalLink from 'lucide-react-native/icons/external-link';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import { useOpenWebsite } from '../../hooks/useOpenWebsite';

const TOPICS = [
  { name: 'tracking', icon: ShieldCheck },
  { name: 'location', icon: MapPin },
  { name: 'rides', icon: Lock },
  { name: 'health', icon: HeartPulse },
  { name: 'map', icon: MapIcon },
] as const;

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const openWebsite = useOpenWebsite();
  return (
    <Page title={t('privacy.title')}>
      <Card>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`privacy.${name}.title`)}
            subtitle={t(`privacy.${name}.body`)}
          />
        ))}
      </Card>
      <Button
        variant="surface"
        icon={ExternalLink}
        label={t('privacy.readPolicy')}
        onPress={() => openWebsite(WEBSITE_PATHS.privacy)}
      />
    </Page>
  );
}
