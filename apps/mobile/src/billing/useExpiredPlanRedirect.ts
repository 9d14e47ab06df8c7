import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useMe } from '../api/useMe';

/** Opens the Plan picker over the focused screen, once per launch for each plan that expires. */
export function useExpiredPlanRedirect(): void {
  const navigation = useNavigation();
  const { data, isFetchedAfterMount, isSuccess } = useMe();
  // A cached plan may have been renewed since.
  const subscription = isFetchedAfterMount && isSuccess ? data.subscription : null;
  const expiredAt = subscription?.status === 'expired' ? subscription.periodEnd : null;
  const handledExpiry = useRef<string>(null);

  useFocusEffect(
    useCallback(() => {
      if (expiredAt !== null && expiredAt !== handledExpiry.current) {
        handledExpiry.current = expiredAt;
        navigation.navigate('PlanPicker');
      }
    }, [expiredAt, navigation])
  );
}
