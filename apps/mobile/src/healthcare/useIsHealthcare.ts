import { useMe } from '../api/useMe';

export function useIsHealthcare(): boolean {
  return useMe().data?.accountType === 'healthcare';
}
