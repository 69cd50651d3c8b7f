import type { ReactNode } from 'react';

export function Icon({
  path,
  size = 20,
  className = '',
}: {
  path: string;
  size?: number;
  className?: string;
}): ReactNode {
  return (
    <svg aria-hidden viewBox="0 0 24 24" width={size} height={size} className={`shrink-0 ${className}`}>
      <path d={path} fill="currentColor" />
    </svg>
  );
}
