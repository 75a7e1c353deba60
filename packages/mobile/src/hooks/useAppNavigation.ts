// Typed access to the native stack.

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams } from '../navigation/types';

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<StackParams>
>;
