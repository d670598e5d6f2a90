import { useEffect, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { loadRecords } from '../../store/loadThunks';
import { selectLoadState } from '../../store/sessionSelectors';
import { LoadingScreen } from './LoadingScreen';
import { RecoveryScreen } from './RecoveryScreen';

interface RecordsLoaderProps {
  children: ReactNode;
}

/** Loads the stored records, and renders `children` only once they are ready. */
export function RecordsLoader({ children }: RecordsLoaderProps): ReactNode {
  const dispatch = useAppDispatch();
  const loadState = useAppSelector(selectLoadState);

  useEffect(() => {
    dispatch(loadRecords());
  }, [dispatch]);

  if (loadState.status === 'ready') {
    return children;
  }
  if (loadState.status === 'loading') {
    return <LoadingScreen />;
  }
  return (
    <RecoveryScreen
      loadState={loadState}
      onRetry={() => dispatch(loadRecords())}
    />
  );
}
