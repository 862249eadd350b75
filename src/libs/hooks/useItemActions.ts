import type { ItemActions } from '../../services/items.service';
import { useAccountServices } from './useAccountServices';

export function useItemActions(): ItemActions {
  return useAccountServices().items;
}
