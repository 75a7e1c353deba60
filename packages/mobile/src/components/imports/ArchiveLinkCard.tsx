// The pointer to the website, where whole export archives are imported.

import { WEBSITE_PATHS } from '@quadrello/shared';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenWebsite } from '../../hooks/useOpenWebsite';
import AppIcon from '../common/AppIcon';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

export default function ArchiveLinkCard(): ReactNode {
  const { t } = useTranslation();
  const openWebsite = useOpenWebsite();
  return (
    <Card color="accentSurface">
      <ListRow
        role="link"
        leading={<AppIcon icon={FolderArchive} color="accent" size="l" />}
        title={t('imports.archiveTitle')}
        subtitle={t('imports.archiveBody')}
        trailing={<AppIcon icon={ExternalLink} color="accent" />}
        onPress={() => openWebsite(WEBSITE_PATHS.archiveImport)}
      />
    </Card>
  );
}
