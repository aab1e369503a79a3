import { Screen, ScreenHeader, SkeletonCard } from '../ui/index.js';

/** Stands in for a reflection or its editor while it is read from storage. */
export function LoadingScreen({ exit }) {
  return (
    <Screen header={<ScreenHeader exit={exit} />}>
      <SkeletonCard blockHeight={180} />
    </Screen>
  );
}
