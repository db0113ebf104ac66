import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function that opens Point Detail, so memoized rows do not re-render. */
export function useOpenPoint(): (pointId: string) => void {
  const navigation = useNavigation();
  return useCallback((pointId) => navigation.navigate('PointDetail', { pointId }), [navigation]);
}
