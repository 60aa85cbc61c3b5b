import type { ReactNode } from 'react';
import { SkeletonBlock, SkeletonList } from '../ui/Skeleton';

export function RecordSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width={150} height={26} />
      <SkeletonBlock height={60} />
      <SkeletonList rowCount={3} />
    </>
  );
}
