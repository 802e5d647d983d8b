import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens Today and drops the other screens' filters and selections. */
export function useResetNavigation(): () => void {
  const navigation = useNavigation();
  return () => navigation.reset({ routes: [{ name: 'Tabs' }] });
}
