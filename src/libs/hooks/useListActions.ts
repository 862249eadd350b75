import type { ListActions } from '../../services/lists.service';
import { useAccountServices } from './useAccountServices';

export function useListActions(): ListActions {
  return useAccountServices().lists;
}
