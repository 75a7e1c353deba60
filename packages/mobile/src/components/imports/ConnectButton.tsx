// Starts the authorization at a platform. Strava's brand rules fix the colour
// and the English wording of its button.

import type { Platform } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { connectPlatform } from '../../store/thunks/connections';
import { CONTROL_SIZES, RADII, SPACING } from '../../theme/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorCallout from '../common/ErrorCallout';
import Touchable from '../common/Touchable';

interface ConnectButtonProps {
  platform: Platform;
  isReconnection: boolean;
}

export default function ConnectButton({
  platform,
  isReconnection,
}: ConnectButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { runThunk, isPending, errorCode } = useAsyncAction();
  const startAuthorization = (): Promise<void> =>
    runThunk(connectPlatform(platform));
  return (
    <>
      <ErrorCallout errorCode={errorCode} />
      {platform === 'strava' ? (
        <Touchable
          disabled={isPending}
          onPress={startAuthorization}
          style={[styles.strava, { backgroundColor: colors.strava }]}
        >
          <AppText variant="heading" color="onStrava" isCentered>
            Connect with Strava
          </AppText>
        </Touchable>
      ) : (
        <Button
          label={t(
            isReconnection ? 'connections.reconnect' : 'connections.connect'
          )}
          isPending={isPending}
          onPress={startAuthorization}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strava: {
    minHeight: CONTROL_SIZES.main,
    justifyContent: 'center',
    padding: SPACING.s,
    borderRadius: RADII.s,
  },
});
