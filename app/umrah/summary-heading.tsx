import type { ReactElement } from 'react';

import { KaabaBadge } from '@/components/brand/kaaba-badge';
import { CardHeading } from '@/components/ui/card-heading';

export function SummaryHeading({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return <CardHeading badge={<KaabaBadge size={52} />} title={title} subtitle={subtitle} />;
}
