import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from '../models/navigation';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
