// A row of the Settings list with a leading icon.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import AppIcon from '../common/AppIcon';
import ListRow, { type ListRowProps } from '../common/ListRow';

interface SettingRowProps extends ListRowProps {
  icon: LucideIcon;
}

export default function SettingRow({
  icon,
  ...rowProps
}: SettingRowProps): ReactNode {
  return (
    <ListRow
      titleVariant="body"
      leading={
        <AppIcon icon={icon} color={rowProps.titleColor ?? 'textSecondary'} />
      }
      {...rowProps}
    />
  );
}
