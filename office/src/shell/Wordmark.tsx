import { logo, toImageUrl } from '@frostlane/core/art';
import type { ReactNode } from 'react';

export function Wordmark(): ReactNode {
  return (
    <p className="flex items-center gap-2.5 text-title font-semibold text-white">
      <img src={toImageUrl(logo)} alt="" className="size-[38px] rounded-[10px] bg-brand p-1" />
      <span>Frostlane</span>
    </p>
  );
}
