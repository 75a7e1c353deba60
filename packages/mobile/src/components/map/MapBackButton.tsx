// The floating back button of a map screen.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../common/IconButton';

export default function MapBackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="floating"
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}
