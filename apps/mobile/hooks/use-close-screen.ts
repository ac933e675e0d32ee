import { useNavigation } from 'expo-router';
import { goBack } from '@/utils/navigation';

/** Goes back after a save or a deletion, unless the user has moved on while the server was answering. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
