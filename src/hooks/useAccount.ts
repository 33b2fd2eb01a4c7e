import { useSelector } from 'react-redux';
import type { AccountState } from '../models/account';
import { sessionSlice } from '../store/sessionSlice';

export function useAccount(): AccountState {
  return useSelector(sessionSlice.selectSlice);
}
