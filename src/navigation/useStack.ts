import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes } from './routes';

type StackNavigation = NativeStackNavigationProp<StackRoutes>;

/** The stack's actions, from any screen or tab. */
export function useStack(): StackNavigation {
  return useNavigation<StackNavigation>();
}
