import type { SessionActions } from '../../services/session.service';
import { useAppServices } from './useAppServices';

export function useSessionActions(): SessionActions {
  return useAppServices().session;
}
