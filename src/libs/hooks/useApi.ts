import type { RemoteService } from '../../services/remote.service';
import { useAccountServices } from './useAccountServices';

export function useApi(): RemoteService {
  return useAccountServices().remote;
}
